import { range } from 'es-toolkit';
import { updateMember } from '@domain/calls/office/members';
import { withdrawStatement } from '@domain/calls/office/statements';
import { verifyMember } from '@domain/calls/office/upkeep';
import { mailTo } from '../support/mail';
import { memberWithStatements, move, schedule, settle } from '../support/payments';
import { auditOf, differencesOf, mailsAbout } from '../support/records';
import { office, publishLines } from '../support/society';

const TAX = { reason: 'Withholding tax', amountCents: -1500 };

async function expectRefusal(member, attempt, code, cause) {
  const before = await member.get('/payments');
  await expect(attempt()).rejects.toMatchObject({ code, message: expect.stringContaining(cause) });
  expect((await member.get('/payments')).items).toEqual(before.items);
}

test('a payment goes from scheduled to processing to paid, and no other way', async () => {
  const member = await memberWithStatements({ A: 100, B: 0.07 });
  const expectOnly = async (...refused) => {
    for (const name of refused)
      await expectRefusal(member, () => move(member, 'P', name), 'conflict', 'Only a');
  };

  const { id } = await schedule(member, 'P', ['B', 'A', 'A'], { adjustments: [TAX] });
  await expectOnly('pay', 'fail');
  await move(member, 'P', 'process');
  await expectOnly('cancel');
  await expectRefusal(member, () => schedule(member, 'P', ['A']), 'conflict', 'no longer be replaced');
  await expectRefusal(member, () => move(member, 'P', 'pay', { on: '2100-01-01' }), 'invalid', 'after today');
  await move(member, 'P', 'pay', { on: '2021-04-06' });
  await expectOnly('process', 'fail', 'cancel');
  await expectRefusal(member, () => move(member, 'P', 'pay', { on: '2021-04-07' }), 'conflict', '2021-04-06');

  expect(await member.get(`/payments/${id}`)).toMatchObject({
    state: 'paid',
    paidAt: '2021-04-06',
    grossCents: 10_007,
    amountCents: 8507,
    statements: [
      { ref: 'A', totalCents: 10_000, paymentId: id },
      { ref: 'B', totalCents: 7, paymentId: id },
    ],
    adjustments: [TAX],
  });
  expect(await office.send(verifyMember, { member: member.email })).toMatchObject({
    payments: 1,
    differences: [],
  });
});

test('a repeat changes nothing, and is neither mailed nor audited again', async () => {
  const member = await memberWithStatements({ A: 1200 }, { locale: 'de' });
  await settle(member, 'P', ['A'], { on: '2021-04-06' });
  expect((await schedule(member, 'P', ['A'], { dueDate: '2021-04-06' })).outcome).toBe('unchanged');
  expect(await move(member, 'P', 'pay')).toMatchObject({ outcome: 'unchanged', paidAt: '2021-04-06' });

  const mails = await mailsAbout(member, 'Zahlung');
  expect(mails).toMatchObject([{ text: expect.stringMatching(/6\. April 2021 .* 1\.200,00\s€/) }]);
  expect((await auditOf(member, 'payment')).map(({ action }) => action)).toEqual([
    'payment pay',
    'payment process',
    'payment schedule',
  ]);
});

test('a disabled member is paid, but their amounts are not mailed', async () => {
  const member = await memberWithStatements({ A: 100 });
  await office.send(updateMember, { member: member.email, disabled: true });
  expect((await settle(member, 'P', ['A'], { on: '2021-04-06' })).state).toBe('paid');
  expect(await mailsAbout(member, 'Payment')).toEqual([]);
});

test('a payment that would be wrong is refused with its cause', async () => {
  const member = await memberWithStatements({ A: 100, B: 15, owing: -20, pounds: [50, 'GBP'] });
  await schedule(member, 'P', ['A']);
  const expectRefused = (refs, terms, code, cause) =>
    expectRefusal(member, () => schedule(member, 'Q', refs, terms), code, cause);

  await expectRefused(['B', 'A'], {}, 'conflict', 'Statement A is already in payment P');
  await expectRefused(['B', 'pounds'], {}, 'invalid', 'EUR and GBP');
  await expectRefused(['B', 'owing'], {}, 'invalid', '-5.00 EUR');
  await expectRefused(['B'], { adjustments: [TAX] }, 'invalid', '0.00 EUR');
  await expectRefused(['B', 'C'], {}, 'not_found', 'no statement C');
  await expectRefused(range(1001).map(String), {}, 'invalid', 'at most 1000 statements');
  await expectRefused(['B'], { adjustments: Array(21).fill(TAX) }, 'invalid', 'at most 20 adjustments');
  await expectRefused(['B'], { adjustments: [{ ...TAX, amountCents: 0.5 }] }, 'invalid', 'amountCents');
  await expectRefusal(member, () => move(member, 'Q', 'process'), 'not_found', 'no payment Q');
});

test('a scheduled payment can be replaced or cancelled, which lets its statements go', async () => {
  const member = await memberWithStatements({ A: 100, B: 15 });
  const withdraw = (ref) => office.send(withdrawStatement, { member: member.email, ref });
  const { id } = await schedule(member, 'P', ['A']);
  await expect(withdraw('A')).rejects.toMatchObject({ code: 'conflict' });

  expect(await schedule(member, 'P', ['B'])).toMatchObject({ id, outcome: 'replaced', amountCents: 1500 });
  await withdraw('A');
  expect((await move(member, 'P', 'cancel')).outcome).toBe('cancelled');
  await expectRefusal(member, () => move(member, 'P', 'cancel'), 'not_found', 'it was cancelled');
  expect(await member.get('/payments')).toMatchObject({
    items: [],
    next: null,
    unscheduled: [{ currency: 'EUR', amountCents: 1500, statementCount: 1 }],
  });
});

test('a failed payment is mailed, and keeps its figures when its statements move on', async () => {
  const member = await memberWithStatements({ A: 100, B: 15 });
  const { id } = await settle(member, 'P', ['A', 'B'], {
    on: '2021-04-06',
    ending: 'fail',
    reason: 'Account closed',
  });
  expect((await mailTo(member.email, 'Payment P has failed')).text).toMatch(
    /€115\.00[^]*Reason: Account closed/,
  );
  await expectRefusal(member, () => move(member, 'P', 'pay'), 'conflict', 'failed');
  await expectRefusal(member, () => schedule(member, 'P', ['A', 'B']), 'conflict', 'new reference');
  expect(await member.get('/payments')).toMatchObject({
    failed: { id, failureReason: 'Account closed', paidAt: null, isOverdue: false },
    unscheduled: [{ amountCents: 11_500 }],
  });

  await publishLines(member, 'B', [{ songId: member.songId, playedAt: '2020-05' }], { replace: true });
  const second = await schedule(member, 'Q', ['A', 'B']);
  expect((await member.get('/payments')).failed).toBeNull();
  expect(await member.get(`/payments/${id}`)).toMatchObject({
    amountCents: 11_500,
    statements: [
      { ref: 'A', totalCents: 10_000, paymentId: second.id, isWithdrawn: false },
      { ref: 'B', totalCents: 1500, paymentId: null, isWithdrawn: true },
    ],
  });
  expect(await differencesOf(member)).toEqual([]);
});

test('one statement scheduled twice at once is paid once, and another payment beside it is not lost', async () => {
  const member = await memberWithStatements({ A: 100, B: 15 });
  const attempts = await Promise.allSettled([
    schedule(member, 'P', ['A']),
    schedule(member, 'Q', ['A']),
    schedule(member, 'R', ['B']),
  ]);
  expect(attempts.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'conflict' } },
  ]);
  const amounts = (await member.all('/payments')).map(({ amountCents }) => amountCents);
  expect(amounts.sort((a, b) => a - b)).toEqual([1500, 10_000]);
});
