import type { Faker } from '@faker-js/faker';
import { chunk, range } from 'es-toolkit';
import { monthPeriod, quarterOf, quarterPeriod, shiftMonth } from '@domain/calendar';
import type { PublishedStatement } from '@domain/calls/office/statements';
import { publishGenerated } from '../backend/publishing';
import { monthOfUsages, type Audience } from './usages';

const MONTHS = 36;
const GROWTH_A_MONTH = 1.015;
/** Summer is the busy season. */
const SEASONS = [0.8, 0.8, 0.9, 1, 1.1, 1.25, 1.4, 1.3, 1, 0.9, 0.85, 1];

export interface History {
  member: string;
  currency: string;
  audience: Audience;
  monthsAStatement: 3 | 6 | 12;
  today: string;
}

/** Publishes three years of statements up to last quarter, oldest first, each issued on the day after its period. */
export async function publishHistory(faker: Faker, history: History) {
  const { member, currency, audience, monthsAStatement, today } = history;
  const monthBefore = (monthsAgo: number) => shiftMonth(quarterPeriod(quarterOf(today)).from, -monthsAgo);
  const statements: PublishedStatement[] = [];
  for (const ages of chunk(range(MONTHS, 0, -1), monthsAStatement)) {
    const lines = ages.flatMap((monthsAgo) => {
      const month = monthBefore(monthsAgo);
      const popularity = SEASONS[Number(month.slice(5)) - 1]! / GROWTH_A_MONTH ** monthsAgo;
      return monthOfUsages(faker, audience, month, popularity);
    });
    const period = monthPeriod(monthBefore(ages[0]!), monthsAStatement);
    const issuedOn = `${shiftMonth(period.to, 1)}-01`;
    const ref = quarterOf(period.to) + (audience.country ? `-${audience.country}` : '');
    statements.push(await publishGenerated({ member, ref, currency, period, issuedOn }, lines));
  }
  return statements;
}
