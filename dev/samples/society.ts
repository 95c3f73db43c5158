import { base, en, Faker } from '@faker-js/faker';
import { sortBy } from 'es-toolkit';
import { yearOf } from '@domain/calendar';
import type { ImportedWork } from '@domain/calls/office/catalogue';
import { addLocalMember, type LocalMember } from '../backend/memberClient';
import { importGenerated } from '../backend/publishing';
import { SAMPLE_MEMBERS } from '../logins';
import { publisherCatalogue, writerCatalogue } from './catalogues';
import { publishHistory } from './statements';
import type { Audience } from './usages';

const SEED = 1973;

type Market = Omit<Audience, 'songIds'> & { currency: string };

const seededFaker = () => new Faker({ locale: [en, base], seed: SEED });

async function establish(member: LocalMember, today: string, works: ImportedWork[], markets: Market[]) {
  const faker = seededFaker();
  const songs = sortBy(await importGenerated(member.email, works), ['workCode']);
  const statements = [];
  for (const { currency, ...market } of markets) {
    const audience = { ...market, songIds: songs.map(({ id }) => id) };
    statements.push(...(await publishHistory(faker, { member: member.email, currency, audience, today })));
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
  const home = (playsAMonth: number, streamLinesAMonth: number) => ({
    currency: 'EUR',
    playsAMonth,
    streamLinesAMonth,
  });
  const abroad = { currency: 'GBP', country: 'GB', playsAMonth: 60, streamLinesAMonth: 60 };

  // All join before any catalogue is imported, so that the shares find the members by their IPIs.
  const joined = {
    writer: await addLocalMember(SAMPLE_MEMBERS.writer),
    cowriter: await addLocalMember(SAMPLE_MEMBERS.cowriter),
    publisher: await addLocalMember(SAMPLE_MEMBERS.publisher),
  };
  const [writer, cowriter, publisher, newcomer] = await Promise.all([
    establish(joined.writer, today, written, [home(260, 240)]),
    establish(joined.cowriter, today, cowritten, [home(50, 40)]),
    establish(joined.publisher, today, published, [home(700, 700), abroad]),
    addLocalMember(SAMPLE_MEMBERS.newcomer),
  ]);
  return { today, writer, cowriter, publisher, newcomer };
}

export type SampleSociety = Awaited<ReturnType<typeof foundSociety>>;
