import { randomUUID } from 'node:crypto';
import { officeJson, runOfficeCommand, temporaryFile } from '../support/commandLine';
import { freshIpi } from '../support/identifiers';
import { memberWithStatements, move, schedule } from '../support/payments';

const outcomesOf = ({ payments }) =>
  Object.fromEntries(payments.map(({ member, outcome }) => [member, outcome]));

test("one member's payment is scheduled with typed adjustments, and paid", async () => {
  const member = await memberWithStatements({ A: 2000, B: 15 });
  const key = ['--member', member.email.toUpperCase(), '--ref', 'P'];
  const adjustments = ['--adjust=-1.012,50 €:Tax: withheld', '--adjust=3:Refund'];
  const scheduled = await officeJson(
    'payment',
    'schedule',
    ...key,
    '--due',
    '2021-03-31',
    '--statement',
    'A',
    'B',
    ...adjustments,
  );
  expect(scheduled).toMatchObject({
    amountCents: 100_550,
    adjustments: [
      { reason: 'Tax: withheld', amountCents: -101_250 },
      { reason: 'Refund', amountCents: 300 },
    ],
  });

  expect(await runOfficeCommand('payment', 'pay', ...key)).toMatchObject({ ok: false });
  await officeJson('payment', 'process', ...key);
  await officeJson('payment', 'pay', ...key, '--on', '2021-04-06');
  const { stdout } = await runOfficeCommand('payment', 'list', ...key);
  expect(stdout).toMatch(/paid.*2021-03-31.*2021-04-06.*2015\.00 EUR.*1005\.50 EUR/);
});

test('an order that is unclear is refused with its cause', async () => {
  const member = await memberWithStatements({ A: 2000 });
  const order = ['payment', 'schedule', '--ref', 'P', '--due', '2100-03-31', '--statement', 'A'];
  const unclear = {
    '--all': [],
    '--decimal': ['--member', member.email, '--adjust=-1,234:Tax'],
    'more decimals than EUR': ['--member', member.email, '--adjust=-0.005:Tax'],
    "payment's currency": ['--member', member.email, '--adjust=-$5:Tax'],
    'AMOUNT:REASON': ['--member', member.email, '--adjust=-5'],
  };
  for (const [cause, rest] of Object.entries(unclear)) {
    expect(await runOfficeCommand(...order, ...rest)).toMatchObject({
      ok: false,
      stderr: expect.stringContaining(cause),
    });
  }
  expect(await member.all('/payments')).toEqual([]);
});

test('a distribution is scheduled and paid in one command each, and a second run finishes the rest', async () => {
  const [quarter, ref, ipiNumber] = [randomUUID(), randomUUID(), freshIpi()];
  const [early, taxed, owing, yen] = await Promise.all([
    memberWithStatements({ [quarter]: 100 }),
    memberWithStatements({ [quarter]: 200 }, { ipiNumber }),
    memberWithStatements({ [quarter]: -5 }),
    memberWithStatements({ [quarter]: [900, 'JPY'] }),
  ]);
  const key = ['--all', '--ref', ref];
  const order = (...lines) => {
    const file = temporaryFile('tax.csv', ['Member;Amount;Reason', ...lines].join('\n'));
    return [
      'payment',
      'schedule',
      ...key,
      '--due',
      '2100-03-31',
      '--statement',
      quarter,
      '--adjustments',
      file,
    ];
  };
  const lines = [
    `${ipiNumber};-30,50;Tax`,
    `${taxed.email};(4,50);Fee`,
    `${yen.email};-90;Tax`,
    `${early.email};0;Tax`,
  ];

  const faulty = await runOfficeCommand(
    ...order(...lines, 'nobody@example.test;-1;Tax', `${yen.email};-0,5;Fee`),
  );
  expect(faulty.stderr).toMatch(
    /no statement for this payment[^]*line 6[^]*more decimals than JPY[^]*line 7/,
  );
  expect((await runOfficeCommand(...order(...lines), '--dry-run')).stdout).toMatch(
    /scheduled.* 2 .*265\.00 EUR/,
  );
  expect(await officeJson('payment', 'list', '--ref', ref)).toEqual([]);

  await schedule(early, ref, [quarter]);
  expect(outcomesOf(await officeJson(...order(...lines)))).toEqual({
    [early.email]: 'unchanged',
    [taxed.email]: 'scheduled',
    [owing.email]: 'waiting',
    [yen.email]: 'scheduled',
  });

  const taxForgotten = await runOfficeCommand(...order(...lines.slice(1)));
  expect(taxForgotten).toMatchObject({ ok: false, stderr: expect.stringContaining('--replace') });

  await move(early, ref, 'process');
  await move(early, ref, 'fail');
  await move(yen, ref, 'process');
  const tooSoon = await runOfficeCommand('payment', 'pay', ...key, '--json');
  expect(tooSoon.ok).toBe(false);
  expect(outcomesOf(JSON.parse(tooSoon.stdout))).toEqual({
    [early.email]: 'already failed',
    [taxed.email]: 'refused',
    [yen.email]: 'paid',
  });
  await officeJson('payment', 'process', ...key);
  await officeJson('payment', 'pay', ...key);

  expect(await early.all('/payments')).toMatchObject([{ state: 'failed' }]);
  expect(await taxed.all('/payments')).toMatchObject([{ state: 'paid', amountCents: 16_500 }]);
  expect(await yen.all('/payments')).toMatchObject([{ state: 'paid', amountCents: 810 }]);
  expect(await owing.all('/payments')).toEqual([]);
});

test('a distribution takes in the earlier statements that still wait, and can be cancelled', async () => {
  const [earlier, later, ref] = [randomUUID(), randomUUID(), randomUUID()];
  const [settled, owing] = await Promise.all([
    memberWithStatements({ [earlier]: 10, [later]: 20 }),
    memberWithStatements({ [earlier]: -5, [later]: 20 }),
  ]);
  await schedule(settled, 'P', [earlier]);
  const key = ['--all', '--ref', ref];
  await officeJson(
    'payment',
    'schedule',
    ...key,
    '--due',
    '2099-03-31',
    '--statement',
    earlier,
    '--statement',
    later,
  );
  expect((await settled.get('/payments')).next.amountCents).toBe(2000);
  expect((await owing.get('/payments')).next.amountCents).toBe(1500);

  await officeJson('payment', 'cancel', ...key);
  expect(await settled.all('/payments')).toMatchObject([{ ref: 'P' }]);
  expect(await owing.all('/payments')).toEqual([]);
});
