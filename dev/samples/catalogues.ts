import type { Faker } from '@faker-js/faker';
import { range, startCase } from 'es-toolkit';
import type { ImportedWork } from '@domain/calls/office/catalogue';
import { readIswc } from '@domain/identifiers';
import { SAMPLE_MEMBERS } from '../logins';

const { writer, cowriter, publisher } = SAMPLE_MEMBERS;
const PUBLISHER_ALBUMS = 36;
const PUBLISHER_WRITERS = 14;
const GENRES = ['Pop', 'Rock', 'Folk', 'Electronic', 'Jazz', 'Latin', 'Soundtrack'];

const WRITER_ALBUMS = [
  {
    album: 'Night Drive',
    genre: 'Pop',
    yearsAgo: 3,
    titles:
      'Night Drive|Neon Tide|Last Train to Cádiz|Glass Hours|Satellite Heart|Afterglow Avenue|Two Exits|Slow Headlights|Kilómetro Cero|Home by Dawn',
  },
  {
    album: 'Salt & Citrus',
    genre: 'Folk',
    yearsAgo: 5,
    titles:
      "L'été à Málaga|Paper Boats|Salt & Citrus|La Orilla|Lemon Tree Letters|Low Tide Waltz|Canción del Faro|August, Again|White Walls|The Ferryman's Daughter",
  },
  {
    album: 'Small Weather',
    genre: 'Electronic',
    yearsAgo: 8,
    titles:
      'Small Weather|Static Bloom|Norrsken|Rain on the Ring Road|Barometer|Heat Lightning|Niebla|First Frost|Windless|A Forecast for Two',
  },
];

type Party = { name: string; ipiNumber?: string };
type Share = ImportedWork['shares'][number];

const share = ({ name, ipiNumber }: Party, role: Share['role'], percent: number) => ({
  name,
  ipiNumber,
  role,
  percent,
});

const iswcOf = (number: number) =>
  range(10).flatMap((check) => readIswc(`T${900_100_000 + number}${check}`) ?? [])[0];

function work(faker: Faker, number: number, title: string, release: Release, shares: Share[]): ImportedWork {
  const { album, genre, year } = release;
  return {
    workCode: `W${100_000 + number}`,
    title,
    iswc: iswcOf(number),
    isrcs: [`ZZSTY${String(year).slice(2)}${10_000 + number}`],
    durationSec: faker.number.int({ min: 148, max: 312 }),
    language: 'en',
    genre,
    tags: [
      { kind: 'album', value: album },
      { kind: 'genre', value: genre },
      { kind: 'year', value: String(year) },
    ],
    shares,
  };
}

interface Release {
  album: string;
  genre: string;
  year: number;
}

/** The songwriter's works. Every third was composed with the co-writer. */
export const writerCatalogue = (faker: Faker, thisYear: number) =>
  WRITER_ALBUMS.flatMap(({ titles, yearsAgo, ...release }, albumNumber) =>
    titles
      .split('|')
      .map((title, track) =>
        work(
          faker,
          track * WRITER_ALBUMS.length + albumNumber,
          title,
          { ...release, year: thisYear - yearsAgo },
          [
            share(writer, 'author', 100),
            ...(track % 3 === 0
              ? [share(writer, 'composer', 60), share(cowriter, 'composer', 40)]
              : [share(writer, 'composer', 100)]),
            share(publisher, 'publisher', 100),
          ],
        ),
      ),
  );

/** The works of the publisher's other writers. */
export function publisherCatalogue(faker: Faker, thisYear: number): ImportedWork[] {
  const writers = range(PUBLISHER_WRITERS).map(() => ({
    name: `${faker.person.firstName()} ${faker.person.lastName()}`,
  }));
  const shortWord = { length: { min: 4, max: 7 } };
  const phrase = () => startCase(`${faker.word.adjective(shortWord)} ${faker.word.noun(shortWord)}`);

  return range(PUBLISHER_ALBUMS).flatMap((albumNumber) => {
    const [author, composer] = faker.helpers.arrayElements(writers, 2) as [Party, Party];
    const year = thisYear - faker.number.int({ min: 3, max: 20 });
    const release = { album: phrase(), genre: faker.helpers.arrayElement(GENRES), year };
    return range(10).map((track) =>
      work(faker, 1000 + track * PUBLISHER_ALBUMS + albumNumber, phrase(), release, [
        share(author, 'author', 100),
        share(author, 'composer', 50),
        share(composer, 'composer', 50),
        share(publisher, 'publisher', 100),
      ]),
    );
  });
}
