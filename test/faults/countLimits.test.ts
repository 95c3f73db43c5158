import { chunk, range } from 'es-toolkit';
import pMap from 'p-map';
import { toPart } from '../../dev/backend/publishing';
import { importWorks } from '../../domain/calls/office/catalogue';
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
import { findMember, memberDocument } from '../../functions/members/member';
import { statementFacts } from '../../functions/payments/payment';
import { readRepertoire } from '../../functions/repertoire/snapshot';
import { assembleLines } from '../../functions/statements/parts';
import { writeValues } from '../../functions/storage/values';
import { fullTags, noise, watchCommits } from '../support/limits';
import { memberWithSong, usageLine } from '../support/society';

/** One source or song in this many has the longest names and full tags. `npm run test:limits` gives them to all. */
const FULLEST_EVERY = Number(process.env.FULLEST_EVERY ?? 50);

const isFullest = (number) => number % FULLEST_EVERY === 0;
const nameOf = (number) => noise(isFullest(number) ? LIMITS.nameLength : 16);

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
  await changeLedger(backend, owner.id, () => ({ answer: null, entries: { statements, payments } }));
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

it('stores a statement with the most sources', async () => {
  const member = await memberWithSong();
  const { send } = instance.office;
  const partOf = (sources) =>
    toPart(range(sources).map((number) => playBy(member, { channel: nameOf(number), show: nameOf(number) })));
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

/** Puts songs straight into a member's snapshot: the one stored thing that grows with their number. */
async function fillRepertoire(member, songs) {
  const { backend } = instance;
  const owner = await findMember(backend, member.email);
  const [first] = await readRepertoire(backend, owner);
  const others = range(1, songs).map((number) => ({
    ...first,
    number,
    songId: `song${number}`,
    workCode: `W${number}`,
    title: nameOf(number),
    tags: isFullest(number) ? fullTags() : [],
  }));
  const packId = await writeValues(
    backend,
    { ownerId: owner.id, purpose: 'repertoire' },
    { rows: [first, ...others] },
  );
  const repertoire = { revision: 2, rows: songs, listed: songs, snapshot: { packId, revision: 1 } };
  await memberDocument(backend, owner.id).update({ repertoire });
}

it('takes the last song that a member can have', async () => {
  const member = await memberWithSong();
  await fillRepertoire(member, LIMITS.songsPerMember - 1);
  const work = {
    title: noise(),
    tags: fullTags(),
    shares: [{ name: noise(), role: 'author', percent: 100 }],
  };
  const importOne = () =>
    instance.office.send(importWorks, { member: member.email, works: [{ ...work, workCode: noise(64) }] });

  await importOne();
  await expect(importOne()).rejects.toThrow('at most 50000 songs');
  expectCommitsToFit();
  expect((await member.get('/songs')).total).toBe(LIMITS.songsPerMember);
});
