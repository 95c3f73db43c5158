import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { listStatements } from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import { officeJson, runOfficeCommand, temporaryFile } from '../support/commandLine';
import { freshIpi } from '../support/identifiers';
import { importSongs, newMember, office, publishLines } from '../support/society';

const csv = (...lines) => temporaryFile('lines.csv', lines.flat().join('\n'));
const ON_AIR = ['channel_type=radio', 'channel=Onda Norte', 'country=ES', 'currency=EUR'].flatMap((cell) => [
  '--set',
  cell,
]);

const publishing = (file, { email }) => [
  'statement',
  'publish',
  file,
  `--member=${email}`,
  '--ref=S1',
  ...ON_AIR,
];

async function writer(details?) {
  const member = await newMember(details);
  return { ...member, songs: await importSongs(member, ['Low Tide', '=Sum']) };
}

test('a statement is published, exported, read back as the same, and withdrawn', async () => {
  const member = await writer();
  const named = ['--member', member.email, '--ref', 'S1'];
  const file = csv(
    'Title;Channel type;Channel;Show;DSP;Country;Played at;Plays;Streams;Amount;Currency',
    '=Sum;TV;+1;@night;;Portugal;23.11.2024 21:14;2;;1.204,125 €;EUR',
    'Low Tide;Stream;;;Tuneful;Worldwide;Oct 2024;;1.500;0,0000014;EUR',
    'Low Tide;Radio;Wave;;;NAM;24.11.2024;;;(0,12);EUR',
  );
  const figures = {
    lines: 3,
    currency: 'EUR',
    totalCents: 120_401,
    periodStart: '2024-10-01',
    periodEnd: '2024-11-24',
  };
  expect(await officeJson('statement', 'publish', file, ...named)).toMatchObject({ ...figures, ref: 'S1' });
  expect(await member.all('/usages')).toMatchObject([
    { country: 'NA', playedAt: '2024-11-24', plays: 0, amountMicros: -120_000 },
    { songTitle: '=Sum', channel: '+1', show: '@night', playedAt: '2024-11-23T21:14', plays: 2 },
    { dsp: 'Tuneful', country: 'ZZ', playedAt: '2024-10', streams: 1500, amountMicros: 1 },
  ]);

  const out = `${file}.exported.csv`;
  await officeJson('statement', 'export', ...named, '--out', out);
  expect(readFileSync(out, 'utf8')).toContain("'=Sum");
  expect(await officeJson('statement', 'publish', out, '--member', member.email, '--dry-run')).toMatchObject(
    figures,
  );
  expect(await officeJson('statement', 'publish', out, ...named)).toMatchObject({ outcome: 'unchanged' });
  expect(await officeJson('verify', '--member', member.email)).toMatchObject({ lines: 3, differences: [] });

  await officeJson('statement', 'withdraw', ...named);
  expect(await member.all('/usages')).toEqual([]);
  expect((await runOfficeCommand('statement', 'export', ...named, '--out', `${out}2`)).ok).toBe(false);
  expect([`${out}2`, `${out}2.part`].filter(existsSync)).toEqual([]);
  const trail = await officeJson('audit', '--member', member.email, '--limit', '2');
  expect(trail.map(({ action }) => action)).toEqual(['statement withdraw', 'statement publish']);
});

test('a faulty file writes nothing, and its faults are the only JSON on standard output', async () => {
  const member = await writer();
  const file = csv('title,played_at,amount', 'Low Tide,2024-11,1', 'High Tide,2024-11,1');
  const run = await runOfficeCommand(...publishing(file, member), '--json');
  expect(run.ok).toBe(false);
  expect(JSON.parse(run.stdout)).toMatchObject({
    code: 'invalid',
    faults: [{ examples: [{ value: 'High Tide', lines: [3] }] }],
  });
  expect(await member.all('/usages')).toEqual([]);
});

test('a statement too large for one request arrives whole', async () => {
  const member = await writer();
  const lines = LIMITS.linesPerPart * 2 + 1;
  const file = csv('title,played_at,amount', Array(lines).fill('Low Tide,2024-11,0.0000004'));
  const published = await officeJson(...publishing(file, member));
  expect(published).toMatchObject({ lines, totalCents: 10 });
});

test('a channel in two letter cases is one, across statements too', async () => {
  const member = await writer();
  await publishLines(member, 'S0', [
    { songId: member.songs['Low Tide'], playedAt: '2024-10', channel: 'ONDA NORTE' },
  ]);
  await officeJson(...publishing(csv('title,played_at,amount', 'Low Tide,2024-11,1'), member));
  const { channels } = await member.get('/reports/broadcast?from=2024-01-01&to=2024-12-31');
  expect(channels.radio).toMatchObject([{ channel: 'Onda Norte', plays: 2 }]);
});

describe('a distribution', () => {
  function distribution() {
    const ref = randomUUID();
    const linesOf = (amounts) =>
      Object.entries(amounts).map(([member, amount]) => `${member},Low Tide,2024-11,${amount}`);
    return {
      ref,
      publish: (amounts, ...more) =>
        runOfficeCommand(
          'statement',
          'publish',
          csv('member,title,played_at,amount', linesOf(amounts)),
          '--ref',
          ref,
          ...ON_AIR,
          ...more,
        ),
      totals: async () =>
        Object.fromEntries(
          (await office.list(listStatements, { ref })).map((one) => [one.member, one.totalCents]),
        ),
    };
  }

  test('finishes where it was interrupted, and replacing it withdraws those who have left', async () => {
    const ipiNumber = freshIpi();
    const [first, second, third] = await Promise.all([writer(), writer({ ipiNumber }), writer()]);
    const { ref, publish, totals } = distribution();
    await publishLines(first, ref, [{ songId: first.songs['Low Tide'], playedAt: '2024-11', micros: 1e6 }]);

    const finished = await publish({ [first.email]: 1, [ipiNumber]: 2, [third.email]: 3 });
    expect(finished.stdout).toContain('1 statement unchanged');
    const before = { [first.email]: 100, [second.email]: 200, [third.email]: 300 };
    expect(await totals()).toEqual(before);

    const corrected = { [first.email]: 1, [second.email]: 5 };
    expect((await publish(corrected, '--replace', '--dry-run')).stdout).toContain(
      `Would withdraw the statement of ${third.email}`,
    );
    expect(await totals()).toEqual(before);
    await publish(corrected, '--replace');
    expect(await totals()).toEqual({ [first.email]: 100, [second.email]: 500 });

    await officeJson('statement', 'withdraw', '--ref', ref, '--all');
    expect(await totals()).toEqual({});
  });

  test('publishes other lines that have the totals of an earlier statement', async () => {
    const [fresh, steady] = await Promise.all([writer(), writer()]);
    const { publish, totals } = distribution();
    await publishLines(steady, 'EARLIER', [
      { songId: steady.songs['Low Tide'], playedAt: '2024-08', micros: 2e6 },
    ]);

    await publish({ [fresh.email]: 1, [steady.email]: 2 });
    expect(await totals()).toEqual({ [fresh.email]: 100, [steady.email]: 200 });
  });

  test('writes nothing where one member has other lines under its reference', async () => {
    const [fresh, served] = await Promise.all([writer(), writer()]);
    const { ref, publish, totals } = distribution();
    await publishLines(served, ref, [{ songId: served.songs['Low Tide'], playedAt: '2024-11', micros: 3e6 }]);

    const run = await publish({ [fresh.email]: 1, [served.email]: 2 }, '--json');
    expect(JSON.parse(run.stdout)).toMatchObject({ conflicts: [{ member: served.email }] });
    expect(await totals()).toEqual({ [served.email]: 300 });
  });

  test("writes nothing where one member's sums would no longer be exact", async () => {
    const [fresh, rich] = await Promise.all([writer(), writer()]);
    const { publish, totals } = distribution();
    await publishLines(rich, 'EARLIER', [
      { songId: rich.songs['Low Tide'], playedAt: '2024-11', micros: 5e15 },
    ]);

    const run = await publish({ [fresh.email]: 1, [rich.email]: 6e9 }, '--json');
    expect(JSON.parse(run.stdout)).toMatchObject({ conflicts: [{ member: rich.email }] });
    expect(await totals()).toEqual({});
  });

  test("writes nothing where one member's statement is in conflict", async () => {
    const [fresh, twin, paid] = await Promise.all([writer(), writer(), writer()]);
    const { ref, publish, totals } = distribution();
    await publishLines(twin, 'EARLIER', [
      { songId: twin.songs['Low Tide'], playedAt: '2024-11', micros: 2e6 },
    ]);
    await publishLines(paid, ref, [{ songId: paid.songs['Low Tide'], playedAt: '2024-11', micros: 3e6 }]);
    await officeJson(
      'payment',
      'schedule',
      '--member',
      paid.email,
      '--ref',
      ref,
      '--due',
      '2025-03-01',
      '--statement',
      ref,
    );

    const run = await publish({ [fresh.email]: 1, [twin.email]: 2 }, '--replace', '--json');
    expect(JSON.parse(run.stdout)).toMatchObject({
      code: 'conflict',
      conflicts: [{ member: twin.email }, { member: paid.email }],
    });
    expect(await totals()).toEqual({ [paid.email]: 300 });
  });
});
