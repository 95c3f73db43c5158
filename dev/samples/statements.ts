import type { Faker } from '@faker-js/faker';
import { groupBy, range } from 'es-toolkit';
import { monthOf, quarterOf, quarterPeriod, shiftMonth, shiftQuarter } from '@domain/calendar';
import type { PublishedStatement } from '@domain/calls/office/statements';
import { publishGenerated, type GeneratedLine } from '../backend/publishing';
import { SAMPLE_MEMBERS } from '../logins';
import { monthOfUsages, type Audience } from './usages';

export const ONLINE_SUFFIX = '-ONLINE';

const QUARTERS = 12;
const GROWTH_A_QUARTER = 1.045;
/** Summer is the busy season. */
const SEASONS = [0.8, 0.8, 0.9, 1, 1.1, 1.25, 1.4, 1.3, 1, 0.9, 0.85, 1];

interface History {
  member: string;
  currency: string;
  audience: Audience;
  today: string;
}

/** Publishes three years of quarterly statements, oldest first, each issued on the day after its quarter. */
export async function publishHistory(faker: Faker, { member, currency, audience, today }: History) {
  function suffixOf({ source }: GeneratedLine) {
    if (audience.country) return `-${audience.country}`;
    // The songwriter's streams have statements of their own, so that money arrives in more months.
    return member === SAMPLE_MEMBERS.writer.email && source.channelType === 'stream' ? ONLINE_SUFFIX : '';
  }
  const statements: PublishedStatement[] = [];
  for (const quartersAgo of range(QUARTERS, 0, -1)) {
    const quarter = shiftQuarter(quarterOf(today), -quartersAgo);
    const period = quarterPeriod(quarter);
    const lines = range(3).flatMap((offset) => {
      const month = shiftMonth(monthOf(period.from), offset);
      const popularity = SEASONS[Number(month.slice(5)) - 1]! / GROWTH_A_QUARTER ** quartersAgo;
      return monthOfUsages(faker, audience, month, popularity);
    });
    const issuedOn = quarterPeriod(shiftQuarter(quarter, 1)).from;
    for (const [ref, own] of Object.entries(groupBy(lines, (line) => quarter + suffixOf(line)))) {
      statements.push(await publishGenerated({ member, ref, currency, period, issuedOn }, own));
    }
  }
  return statements;
}
