import Big from 'big.js';
import { mapValues, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { jsonBytes } from '@domain/jsonBytes';
import { LIMITS } from '@domain/limits';
import { unitsToCents } from '@domain/money';
import { temporaryFile } from '../../../test/support/commandLine';
import { readStatements, spanOf } from '../drafts';
import { intoParts } from '../upload';

const SEEDED = { seed: 20260630, numRuns: 100 };
const [ONE, TWO] = ['one@example.test', 'two@example.test'];

const work = (id, title, more = {}) => ({
  id,
  title,
  workCode: `W-${id}`,
  altTitle: null,
  iswc: null,
  isrcs: [],
  ...more,
});
const WORKS = [
  work('tide', 'Low Tide', { iswc: 'T-034.524.680-1', isrcs: ['USS1Z9900001', 'USS1Z9900002'] }),
  work('cafe', "Don't Close the Café", { altTitle: 'Last Orders' }),
  work('intro1', 'Intro', { workCode: '0042' }),
  work('intro2', 'Intro', { isrcs: ['USS1Z9900003'] }),
];
const society = {
  members: async () => [
    { email: ONE, ipiNumber: '00000000199' },
    { email: TWO, ipiNumber: null },
  ],
  worksOf: async (members) => members.map((member) => (member === TWO ? [work('own', 'Low Tide')] : WORKS)),
};
const USUAL = {
  title: 'Low Tide',
  channel_type: 'radio',
  channel: 'Wave',
  country: 'PT',
  played_at: '2024-11',
  amount: '1',
  currency: 'EUR',
};

/** Each line is the cells in which it differs from the usual one. */
function read(lines, options: object = { member: ONE }) {
  const header = Object.keys(Object.assign({}, USUAL, ...lines));
  const rows = lines.map((line) => header.map((name) => ({ ...USUAL, ...line })[name]));
  return readStatements(society, temporaryFile('lines.csv', [header, ...rows].join('\n')), options);
}
const linesOf = async (lines) => (await read(lines)).drafts[0].lines;

test.each([
  [{ work_code: 'w cafe', iswc: 'T0345246801' }, 'cafe'],
  [{ work_code: 'theirs', iswc: 't-034524680-1', title: 'Intro' }, 'tide'],
  [{ isrc: 'us-s1z-99-00002', title: 'Low Tide (live)' }, 'tide'],
  [{ isrc: 'USS1Z9900003', title: 'Intro' }, 'intro2'],
  [{ work_code: 'N/A', isrc: 'GBAAA0000001' }, 'tide'],
  [{ title: 'DON’T  CLOSE THE CAFE' }, 'cafe'],
  [{ title: 'Dont Close The Cafe', iswc: 'T0000000010' }, 'cafe'],
  [{ title: 'last “orders”' }, 'cafe'],
  [{ work_code: '42', title: 'Intro' }, 'intro1'],
])('%j names the song %s', async (line, songId) => expect(await linesOf([line])).toMatchObject([{ songId }]));

test.each([
  [{ title: 'High Tide' }, /Not a song.*line 3: "High Tide"/s],
  [{ title: 'Intro' }, 'several'],
  [{ title: '' }, 'No work code'],
  [{ work_code: 'W-other' }, 'another work code or ISWC'],
  [{ iswc: 'T0000000010' }, 'another work code or ISWC'],
  [{ channel: '' }, '"channel": empty'],
  [{ channel: 'x'.repeat(201) }, 'longer than 200'],
  [{ channel: 'Total' }, 'looks like a subtotal'],
  [{ channel_type: 'cinema' }, '--alias channel_type:'],
  [{ time: '21:14' }, 'whole month'],
  [{ currency: 'GBP' }, /in EUR.*"GBP"/s],
  [{ amount: '$1' }, 'another currency than EUR'],
  [{ amount: '9100000000' }, 'too much to count exactly'],
  [{ member: TWO }, 'not the member that --member names'],
])('%j is refused', (line, cause) => expect(read([{}, line])).rejects.toThrow(cause));

test("a total's label may stand under the plays", async () => {
  const total = { ...mapValues(USUAL, () => ''), plays: 'Total:', amount: '1' };
  expect(await linesOf([{}, total])).toHaveLength(1);
});

test('a line with one gap is no total for a word in its title, but a subtotal is', async () => {
  const options = {
    member: ONE,
    set: ['played_at=2024-11', 'channel_type=radio'],
    alias: ['country:=ZZ', 'title:Total Calm=Low Tide'],
  };
  const lines = [{}, { title: 'Total Calm', country: '' }, { channel: 'Wave Total', country: '', amount: 2 }];
  expect(await read(lines, options)).toMatchObject({ drafts: [{ totalCents: 200 }] });
});

test('a fault in one cell hides none in another', async () => {
  await expect(read([{ title: 'High Tide', amount: 'free', country: 'Atlantis' }])).rejects.toThrow(
    '3 faults',
  );
});

test.each([
  [{}, 1],
  [{ plays: 3, streams: 0 }, 3],
  [{ channel_type: 'Streaming', streams: 40, plays: 1 }, 40],
  [{ channel_type: 'stream', plays: 40 }, 40],
  [{ channel_type: 'stream', streams: '' }, 0],
  [{ amount: '-0.0000001', plays: 3 }, 0],
  [{ amount: '-1', plays: -3 }, -3],
  [{ amount: '-0.000', plays: 3 }, 3],
])('%j counts %d', async (line, count) => expect(await linesOf([line])).toMatchObject([{ count }]));

test("a stream's channel and DSP stand in for each other", async () => {
  const lines = await linesOf([
    { channel_type: 'stream' },
    { channel_type: 'stream', channel: '', dsp: 'Wave' },
  ]);
  const source = { channelType: 'stream', channel: 'Wave', dsp: 'Wave', show: null, country: 'PT' };
  expect(lines.map(({ outlet }) => outlet.source)).toEqual([source, source]);
});

test('each line keeps its precision, and a month spans all its days', async () => {
  const lines = await linesOf([
    { played_at: '2024-01-05 00:00', time: '9:14 pm' },
    { played_at: '2024-02-06' },
    { played_at: '2024-02' },
  ]);
  expect(lines.map(({ playedAt }) => playedAt)).toEqual(['2024-01-05T21:14', '2024-02-06', '2024-02']);
  expect(spanOf(lines)).toEqual({ from: '2024-01-05', to: '2024-02-29' });
});

describe('a member column', () => {
  test('makes one statement a member, by e-mail or IPI, each with its own songs and currency', async () => {
    const lines = [{ member: 'ONE@example.test' }, { member: TWO, currency: 'JPY' }, { member: '199.0' }];
    expect(await read(lines, {})).toMatchObject({
      isDistribution: true,
      drafts: [
        { member: ONE, currency: 'EUR', totalCents: 200, lines: [{ songId: 'tide' }, { songId: 'tide' }] },
        { member: TWO, currency: 'JPY', totalCents: 1, lines: [{ songId: 'own' }] },
      ],
    });
  });

  test('must name members', async () => {
    await expect(read([{ member: 'three@example.test' }, { member: '' }], {})).rejects.toThrow(
      'IPI of a member (2 lines)',
    );
    await expect(read([{}], {})).rejects.toThrow('--member');
  });

  test('makes no distribution of a file for one named member', async () => {
    expect(await read([{ member: 'Writer One' }], { member: ONE })).toMatchObject({ isDistribution: false });
    expect(await read([{}], { set: [`member=${ONE}`] })).toMatchObject({ isDistribution: false });
  });
});

test('micros add up to the exact sum, stay by their line and song, and ignore the order of rows', async () => {
  const amount = fc
    .tuple(fc.integer({ min: -1e7, max: 1e7 }), fc.nat(14))
    .map(([digits, places]) => Big(`${digits}e-${places}`).toFixed());
  const line = fc.record({
    title: fc.constantFrom('Low Tide', 'Last Orders'),
    channel: fc.constantFrom('Wave', 'WAVE', 'apex'),
    amount: fc.oneof(amount, fc.constantFrom('0.0000004', '-0.0049999999')),
  });
  const sumOf = (lines) => lines.reduce((sum, one) => sum.plus(one.amount), Big(0));
  const contentOf = (lines) =>
    lines.map(({ songId, outlet, micros }) => [songId, outlet.sortKey, micros].join()).sort();

  await fc.assert(
    fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 40, size: 'max' }), async (written) => {
      const [{ lines, totalCents }] = (await read(written)).drafts;
      expect(sumBy(lines, ({ micros }) => micros)).toBe(
        sumOf(written).times(1e6).round(0, Big.roundDown).toNumber() + 0,
      );
      expect(totalCents).toBe(unitsToCents(sumOf(written), 'EUR'));

      const errors = written.map(({ amount, title }, row) => ({
        title,
        amount: Big(amount).times(1e6).minus(lines[row].micros),
      }));
      expect(
        errors.filter(({ amount }) => (amount.mod(1).eq(0) ? !amount.eq(0) : amount.abs().gte(2))),
      ).toEqual([]);
      expect(
        sumOf(errors.filter(({ title }) => title === 'Low Tide'))
          .abs()
          .lt(2),
      ).toBe(true);
      expect(contentOf(await linesOf(written.toReversed()))).toEqual(contentOf(lines));
    }),
    SEEDED,
  );
});

test('a part stays within the size of a request with the longest names', async () => {
  const name = (row) => `${row}`.padStart(4, '0') + '🎵'.repeat(196);
  const lines = await linesOf(
    Array.from({ length: 7500 }, (_, row) => ({ channel: name(row), show: name(row), dsp: name(row) })),
  );
  const parts = intoParts(lines);
  expect(parts.flatMap(({ micros }) => micros)).toHaveLength(7500);
  expect(parts.map((part) => jsonBytes(part) < LIMITS.officeRequestBytes)).toEqual([true, true]);
});

describe('arbitrary bytes', () => {
  const outcomeOf = (name, bytes) =>
    readStatements(society, temporaryFile(name, bytes), { member: ONE }).then(
      () => 'read',
      (error) => error.code ?? error,
    );
  const clean = Buffer.from([Object.keys(USUAL), Object.values(USUAL), 'Total,,,,,1,'].join('\n'));

  test('are refused, alone or under a header', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('file.csv', 'file.xlsx'),
        fc.constantFrom('', 'PK\x03\x04', `${Object.keys(USUAL)}\n`),
        fc.oneof(
          fc.uint8Array({ size: 'medium' }),
          fc.string({ unit: 'binary' }),
          fc.string({ size: 'medium' }),
        ),
        async (name, start, rest) =>
          expect(await outcomeOf(name, Buffer.concat([start, rest].map((part) => Buffer.from(part))))).toBe(
            'invalid',
          ),
      ),
      SEEDED,
    ));

  test('never crash the reader when they damage a good file', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(127)), { maxLength: 3 }),
        async (damage) => {
          const bytes = Buffer.from(clean);
          for (const [at, byte] of damage) bytes[at] = byte;
          expect(['read', 'invalid']).toContain(await outcomeOf('file.csv', bytes));
        },
      ),
      SEEDED,
    ));
});
