import { chunk, range } from 'es-toolkit';
import pMap from 'p-map';
import { toPart } from '../../dev/backend/publishing';
import { movePayment, schedulePayment } from '../../domain/calls/office/payments';
import {
  publishStatement,
  uploadStatementPart,
  withdrawStatement,
} from '../../domain/calls/office/statements';
import { LIMITS } from '../../domain/limits';
import { PAYMENT_LIMITS } from '../../domain/payments';
import { changeLedger } from '../../functions/ledger/change';
import { settleStatement } from '../../functions/ledger/content';
import { writeVolume } from '../../functions/ledger/volume';
import { findMember } from '../../functions/members/member';
import { statementFacts } from '../../functions/payments/payment';
import { assembleLines } from '../../functions/statements/parts';
import { FILLING_MS, noise, watchCommits } from '../support/limits';
import { memberWithSong, usageLine } from '../support/society';

jest.setTimeout(FILLING_MS);

const { instance, expectCommitsToFit } = watchCommits();

const playBy = ({ songId }, fields = {}) => usageLine({ songId, playedAt: '2020-03', ...fields });

/** Gives a member statements of one euro each and failed payments, in a few editions where calls would take thousands. */
async function fillLedger(member, counts) {
  const { backend } = instance;
  const owner = await findMember(backend, member.email);
  const play = await assembleLines(backend, owner, {
    partIds: [],
    part: toPart([playBy(member, { micros: 1e6 })]),
  });
  const dates = { issuedOn: '2020-04-01', periodStart: '2020-03-01', periodEnd: '2020-03-31' };
  async function storeStatement(number) {
    const { facts, lines } = settleStatement(owner.id, 'EUR', { ...play, count: Int32Array.of(number + 2) });
    return { ...facts, ...dates, ref: noise(64), volume: await writeVolume(backend, owner.id, 'EUR', lines) };
  }
  const statements = await pMap(range(counts.statements), storeStatement, { concurrency: 16 });
  const payments = statements.slice(0, counts.payments).map((statement) => ({
    id: statement.id,
    ref: noise(64),
    state: 'failed',
    dueDate: dates.issuedOn,
    movedOn: dates.issuedOn,
    failureReason: noise(LIMITS.reasonLength),
    currency: 'EUR',
    amountCents: statement.totalCents,
    statements: [statementFacts(statement)],
    adjustments: [],
  }));
  await changeLedger(backend, owner, () => ({ answer: null, entries: { statements, payments } }));
  return statements.map(({ ref }) => ref);
}

it('takes the last statement and the last, fullest payment that a member can have', async () => {
  const member = await memberWithSong();
  const { send } = instance.office;
  const refs = await fillLedger(member, {
    statements: LIMITS.statementsPerMember - 1,
    payments: PAYMENT_LIMITS.perMember - 1,
  });
  const publish = () =>
    send(publishStatement, {
      member: member.email,
      ref: noise(64),
      currency: 'EUR',
      part: toPart([playBy(member, { channel: noise(), micros: 1e6 })]),
    });
  const schedule = (ref, statementRefs) =>
    send(schedulePayment, {
      member: member.email,
      ref,
      dueDate: '2020-05-01',
      statementRefs,
      adjustments: range(PAYMENT_LIMITS.adjustments).map(() => ({ reason: noise(), amountCents: -1 })),
    });
  const [first, second, third] = chunk(refs, PAYMENT_LIMITS.statements);
  const ref = noise(64);

  await publish();
  await expect(publish()).rejects.toThrow('at most 5000 statements');
  await schedule(ref, first);
  // The audit record of a replacement holds both sets of terms.
  const { id } = await schedule(ref, second);
  await expect(schedule(noise(64), third)).rejects.toThrow('at most 2000 payments');
  await send(movePayment, { member: member.email, ref, move: 'process', reason: noise(LIMITS.reasonLength) });
  // The first of a month's statements leaves a gap that every later bundle moves into.
  await send(withdrawStatement, { member: member.email, ref: first[0] });

  expect((await member.get(`/payments/${id}`)).amountCents).toBe(99_980);
  expect((await member.get('/reports/broadcast')).amountCents).toBe(499_900);
  expectCommitsToFit();
});

it('stores a statement with the most sources, each with the longest names', async () => {
  const member = await memberWithSong();
  const { send } = instance.office;
  const partOf = (sources) =>
    toPart(range(sources).map(() => playBy(member, { channel: noise(), show: noise() })));
  const partIds = [];
  while (partIds.length < LIMITS.sourcesPerStatement / 5000) {
    partIds.push((await send(uploadStatementPart, { member: member.email, part: partOf(5000) })).partId);
  }
  const statement = { member: member.email, ref: noise(64), currency: 'EUR', partIds };

  await expect(send(publishStatement, { ...statement, part: partOf(1) })).rejects.toThrow(
    'at most 100000 combinations',
  );
  await send(publishStatement, statement);
  expectCommitsToFit();
  expect((await member.get('/reports/broadcast')).plays).toBe(LIMITS.sourcesPerStatement);
});
