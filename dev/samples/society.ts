import { base, en, Faker } from '@faker-js/faker';
import { sortBy } from 'es-toolkit';
import { yearOf } from '@domain/calendar';
import type { ImportedWork } from '@domain/calls/office/catalogue';
import { addLocalMember, type LocalMember } from '../backend/memberClient';
import { importGenerated } from '../backend/publishing';
import { SAMPLE_MEMBERS } from '../logins';
import { publisherCatalogue, writerCatalogue } from './catalogues';
import { publishHistory, type History } from './statements';
import type { Audience } from './usages';

const SEED = 1973;

type Market = Omit<Audience, 'songIds'> & Pick<History, 'currency' | 'monthsAStatement'>;

const MARKETS = {
  writer: [{ currency: 'EUR', monthsAStatement: 3, playsAMonth: 260, streamLinesAMonth: 240 }],
  cowriter: [{ currency: 'EUR', monthsAStatement: 12, playsAMonth: 50, streamLinesAMonth: 40 }],
  publisher: [
    { currency: 'EUR', monthsAStatement: 6, playsAMonth: 400, streamLinesAMonth: 400 },
    { currency: 'GBP', monthsAStatement: 12, playsAMonth: 60, streamLinesAMonth: 60, country: 'GB' },
  ],
} satisfies Record<string, Market[]>;

const seededFaker = () => new Faker({ locale: [en, base], seed: SEED });

async function establish(member: LocalMember, today: string, works: ImportedWork[], markets: Market[]) {
  const faker = seededFaker();
  const songs = sortBy(await importGenerated(member.email, works), ['workCode']);
  const statements = [];
  for (const { currency, monthsAStatement, ...market } of markets) {
    const audience = { ...market, songIds: songs.map(({ id }) => id) };
    const history = { member: member.email, currency, audience, monthsAStatement, today };
    statements.push(...(await publishHistory(faker, history)));
  }
  return { ...member, songs, statements };
}

/** The sample members, each with their songs (the most played first) and statements (the oldest first). */
export async function foundSociety(today: string) {
  const faker = seededFaker();
  const written = writerCatalogue(faker, yearOf(today));
  const cowritten = written.filter(({ shares }) =>
    shares.some(({ name }) => name === SAMPLE_MEMBERS.cowriter.name),
  );
  const published = [...written, ...publisherCatalogue(faker, yearOf(today))];

  // All join before any catalogue is imported, so that the shares find the members by their IPIs.
  const joined = {
    writer: await addLocalMember(SAMPLE_MEMBERS.writer),
    cowriter: await addLocalMember(SAMPLE_MEMBERS.cowriter),
    publisher: await addLocalMember(SAMPLE_MEMBERS.publisher),
  };
  await addLocalMember(SAMPLE_MEMBERS.newcomer);
  return {
    today,
    writer: await establish(joined.writer, today, written, MARKETS.writer),
    cowriter: await establish(joined.cowriter, today, cowritten, MARKETS.cowriter),
    publisher: await establish(joined.publisher, today, published, MARKETS.publisher),
  };
}

export type SampleSociety = Awaited<ReturnType<typeof foundSociety>>;
