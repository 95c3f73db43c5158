import fc from 'fast-check';
import { LOCALES } from '@domain/locales';
import { clockField, playTimeField } from '../fields/times';
import { faultNaming, readCells, SEEDED } from './cells';

const each = (spellings) =>
  Object.entries(spellings).flatMap(([value, cells]) => cells.map((cell) => [cell, value]));

test.each(
  each({
    '2024-11-23': [
      ...[
        '2024-11-23',
        '2024/11/23',
        '20241123',
        20241123,
        '23/11/2024',
        '11/23/2024',
        '23.11.2024',
        '23. 11. 2024',
        '23.11.24',
      ],
      ...[
        '23-Nov-24',
        'November 23rd, 2024',
        'Sat, 23 Nov 2024',
        '23 de noviembre de 2024',
        '2024年11月23日',
        45619,
        '45619',
      ],
    ],
    '2024-08': [
      '2024-08',
      '2024/8',
      '08/2024',
      '202408',
      'Aug 2024',
      'AOÛT 2024',
      'agosto 2024',
      'Aug-24',
      '2024-Aug',
    ],
    '2024-11-23T18:05': [
      ...[
        '2024-11-23T18:05',
        '2024-11-23 18:05:59.9',
        '2024-11-23T18:05:00Z',
        '2024-11-23T18:05:00+09:00',
        '20241123T180500',
      ],
      ...[
        '11/23/2024 6:05 PM',
        'Nov 23, 2024 at 6:05 p.m.',
        '23/11/2024 18h05',
        '23.11.2024, 18.05 Uhr',
        '2024-11-23 18:05 CET',
      ],
      ...[45619.753472222, '45619,7535'],
    ],
    '2024-11-23T00:10': ['11/23/2024 12:10 AM'],
    '2024-11-23T12:00': ['11/23/2024 12 PM'],
  }),
)('%p was played at %s', (cell, playedAt) => expect(readCells(playTimeField, [cell])).toEqual([playedAt]));

test.each([
  '2023-02-29',
  '31/04/2024',
  '2024-13',
  '2024',
  'Nov 23',
  '2024-Q1',
  '20243',
  2024.1,
  '1899-12-31',
  '2024-11-23 24:30',
  '2024-11-23 13:05 PM',
  '2024-11 18:05',
  'soon',
])('%p is no date', (cell) => expect(readCells(playTimeField, [cell])).toEqual([faultNaming('not a date')]));

test('the order of day and month is settled for a whole column', () => {
  expect(readCells(playTimeField, ['01/02/2024', '13/02/2024'])).toEqual(['2024-02-01', '2024-02-13']);
  expect(readCells(playTimeField, ['01/02/2024', '02/13/2024'])).toEqual(['2024-01-02', '2024-02-13']);
  expect(readCells(playTimeField, ['01/02/2024', '02/02/2024'])).toEqual([
    faultNaming('--date-order'),
    '2024-02-02',
  ]);
  expect(readCells(playTimeField, ['01/02/2024'], { dateOrder: 'mdy' })).toEqual(['2024-01-02']);
  expect(readCells(playTimeField, ['13/02/2024', '02/13/2024'])[1]).toEqual(
    faultNaming('has the month first'),
  );
});

test('a date that may start with its year needs --date-order', () => {
  expect(readCells(playTimeField, ['24-11-23'])).toEqual([faultNaming('--date-order')]);
  expect(readCells(playTimeField, ['24-11-23'], { dateOrder: 'dmy' })).toEqual(['2023-11-24']);
});

test('a whole spreadsheet day is midnight only among times', () => {
  expect(readCells(playTimeField, [45619, 45619.5])).toEqual(['2024-11-23T00:00', '2024-11-23T12:00']);
});

test.each(
  each({
    '06:05': ['6:05', '06:05:40', '6.05', '0605', '060540', 605, '6:05am', '6 h 05', 0.253472222],
    '00:30': ['0.30', '12:30 AM', '2024-11-23 00:30:00', '12/30/1899 12:30:00 AM'],
  }),
)('the time %p is %s', (cell, clock) => expect(readCells(clockField, [cell])).toEqual([clock]));

test('a column of nothing but midnights holds days', () => {
  const days = ['2024-11-23', '2024-11-24', '2024-11-25'];
  expect(
    readCells(
      playTimeField,
      days.map((day) => `${day} 00:00:00`),
    ),
  ).toEqual(days);
});

test('times that lost their leading zeros follow the rest of their column', () => {
  expect(readCells(clockField, [211400, 1500])).toEqual(['21:14', '00:15']);
  expect(readCells(clockField, [2114, 15])).toEqual(['21:14', '00:15']);
});

test.each(['6', '6:5', '6:60', '25:00', 'noon'])('%p is no time', (cell) => {
  expect(readCells(clockField, [cell])).toEqual([faultNaming('not a time')]);
});

test('any day or minute, written in any supported way, reads back the same', () => {
  const moments = fc.date({ min: new Date('1970-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  const intl = (locale, options) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format;
  const dayWriters = [...LOCALES, 'en-GB', 'sv'].flatMap((locale) =>
    (locale === 'sv' ? ['short'] : ['short', 'medium', 'long', 'full']).map((dateStyle) => ({
      dateOrder: locale === 'en' ? 'mdy' : 'dmy',
      write: intl(locale, { dateStyle }),
    })),
  );
  const clockWriters = LOCALES.flatMap((locale) =>
    ['short', 'medium'].map((timeStyle) => intl(locale, { timeStyle })),
  );

  fc.assert(
    fc.property(
      moments,
      fc.constantFrom(...dayWriters),
      fc.constantFrom(...clockWriters),
      (moment, { write, dateOrder }, clock) => {
        const minute = moment.toISOString().slice(0, 16);
        const serial = Math.floor(moment.getTime() / 1000) / 86_400 + 25_569;
        const cells = [write(moment), `${write(moment)} ${clock(moment)}`, moment.toISOString(), serial];
        const [day, ...minutes] = readCells(playTimeField, [...cells, 45619.5], { dateOrder }).slice(0, -1);
        expect([day, ...minutes]).toEqual([minute.slice(0, 10), minute, minute, minute]);
        const [alone] = readCells(playTimeField, [write(moment)]);
        expect(alone.fault?.includes('--date-order') ?? alone === day).toBe(true);
      },
    ),
    SEEDED,
  );
});
