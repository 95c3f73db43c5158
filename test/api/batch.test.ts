import { randomInt } from 'node:crypto';
import { range } from 'es-toolkit';
import { toPart } from '../../dev/backend/publishing';
import { callName, CALLS_PER_BATCH, sendBatch } from '../../domain/calls/office/batch';
import { ISRCS_PER_WORK, listWorks } from '../../domain/calls/office/catalogue';
import { publishStatement, uploadStatementPart } from '../../domain/calls/office/statements';
import { prune } from '../../domain/calls/office/upkeep';
import { workThroughMembers } from '../../office/manyMembers';
import { freshIpi } from '../support/identifiers';
import { importSongs, memberWithSong, newMember, office, usageLine } from '../support/society';

const statementFor = ({ email, songId }, units) => ({
  member: email,
  ref: 'Q1',
  currency: 'EUR',
  part: toPart([usageLine({ songId, playedAt: '2020-03', micros: units * 1e6 })]),
});

const earnedBy = async (member) => (await member.get('/reports/broadcast')).amountCents;

it('answers each input in its place, and a refused one holds up no other', async () => {
  const ipiNumber = freshIpi();
  const [first, second] = await Promise.all([memberWithSong({ ipiNumber }), memberWithSong()]);
  const inputs = [
    { ...statementFor(first, 1), member: ipiNumber },
    { ...statementFor(first, 2), member: 'nobody@example.test' },
    { ...statementFor(second, 3), currency: 'euros' },
    null,
    statementFor(second, 4),
  ];

  expect((await office.send(sendBatch, { call: callName(publishStatement), inputs })).outcomes).toMatchObject(
    [
      { answer: { member: first.email, totalCents: 100 } },
      { error: { code: 'not_found' } },
      { error: { code: 'invalid', message: expect.stringContaining('currency') } },
      { error: { code: 'invalid' } },
      { answer: { member: second.email, totalCents: 400 } },
    ],
  );
  expect([await earnedBy(first), await earnedBy(second)]).toEqual([100, 400]);
});

it.each([
  ['a call that is not for batches', callName(prune), 1, 'call: must be one of'],
  ['a batch of batches', callName(sendBatch), 1, 'call: must be one of'],
  ['too many inputs', callName(listWorks), CALLS_PER_BATCH + 1, 'inputs'],
])('refuses %s', async (_, call, count, cause) => {
  await expect(office.send(sendBatch, { call, inputs: range(count).map(() => ({})) })).rejects.toThrow(cause);
});

it('gives each member their own statement, where there are more than a batch holds', async () => {
  const members = await Promise.all(range(CALLS_PER_BATCH + 2).map(() => memberWithSong()));
  const statements = members.map((member, index) => statementFor(member, index + 1));
  const cents = members.map((_, index) => (index + 1) * 100);

  const published = await workThroughMembers(office, '', statements, (one, { send }) =>
    send(publishStatement, one),
  );

  expect(published.map(({ totalCents }) => totalCents)).toEqual(cents);
  expect(await Promise.all(members.map(earnedBy))).toEqual(cents);
});

it('asks alone for an answer that is too large for a batch', async () => {
  const [small, large] = await Promise.all([memberWithSong(), newMember()]);
  const recordings = () => range(ISRCS_PER_WORK).map(() => `ZZA${randomInt(1e8, 1e9)}`);
  await importSongs(
    large,
    range(280).map((number) => ({ title: `Song ${number}`, isrcs: recordings() })),
  );
  const inputs = [large, small].map(({ email }) => ({ member: email }));

  const { outcomes } = await office.send(sendBatch, { call: callName(listWorks), inputs });
  const works = await workThroughMembers(office, '', inputs, (input, { list }) => list(listWorks, input));

  expect(outcomes.map(Object.keys)).toEqual([[], ['answer']]);
  expect(works.map(({ length }) => length)).toEqual([280, 1]);
});

it('publishes a statement with parts sent ahead only in a call of its own', async () => {
  const [small, large] = await Promise.all([memberWithSong(), memberWithSong()]);
  const { partId } = await office.send(uploadStatementPart, statementFor(large, 10));
  const inputs = [{ ...statementFor(large, 20), partIds: [partId] }, statementFor(small, 1)];

  await office.send(sendBatch, { call: callName(publishStatement), inputs });
  expect([await earnedBy(large), await earnedBy(small)]).toEqual([0, 100]);
  await workThroughMembers(office, '', inputs, (one, { send }) => send(publishStatement, one));
  expect([await earnedBy(large), await earnedBy(small)]).toEqual([3000, 100]);
});

it('gives the refusal of a statement that was sent alone to its own member only', async () => {
  const [small, large] = await Promise.all([memberWithSong(), memberWithSong()]);
  await office.send(publishStatement, statementFor(large, 5));
  const { partId } = await office.send(uploadStatementPart, statementFor(large, 10));
  const inputs = [{ ...statementFor(large, 20), partIds: [partId] }, statementFor(small, 1)];

  const results = await workThroughMembers(office, '', inputs, (one, { send }) =>
    send(publishStatement, one).catch(({ code }) => ({ code })),
  );

  expect(results).toMatchObject([{ code: 'conflict' }, { outcome: 'published' }]);
});
