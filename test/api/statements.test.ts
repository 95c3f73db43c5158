import { range } from 'es-toolkit';
import {
  listStatements,
  publishStatement,
  uploadStatementPart,
  withdrawStatement,
} from '@domain/calls/office/statements';
import { toPart } from '../../dev/backend/publishing';
import { auditOf, mailsAbout } from '../support/records';
import { memberWithSong, office, publishLines, usageLine } from '../support/society';

let member;
let plays;

beforeEach(async () => {
  member = await memberWithSong();
  plays = ['2025-03-04T21:14', '2025-01-31T08:00'].map((playedAt) => ({ songId: member.songId, playedAt }));
});

const amounts = async () => (await member.all('/usages')).map((usage) => usage.amountMicros);

it('spans its lines, and a line known by month spans the whole month', async () => {
  const lines = [...plays, { songId: member.songId, playedAt: '2025-03', dsp: 'Tidal' }];
  expect(await publishLines(member, 'Q1', lines)).toMatchObject({
    lines: 3,
    totalCents: 750,
    periodStart: '2025-01-31',
    periodEnd: '2025-03-31',
  });
});

it('takes a repeat, in any order and letter case, as no change', async () => {
  await publishLines(member, 'Q1', plays, { issuedOn: '2025-04-01' });
  const shouted = plays.toReversed().map((play) => ({ ...play, channel: 'ONDA NORTE' }));

  expect(await publishLines(member, 'Q1', shouted)).toMatchObject({
    outcome: 'unchanged',
    issuedOn: '2025-04-01',
  });
  expect(await amounts()).toHaveLength(2);
  expect(await mailsAbout(member, 'statement Q1')).toHaveLength(1);
});

it('refuses the same lines under a second reference', async () => {
  await publishLines(member, 'Q1', plays);
  await expect(publishLines(member, 'Q1 again', plays)).rejects.toThrow('already published as statement Q1');
});

it('needs replace for different content, and then shows only the new lines', async () => {
  await publishLines(member, 'Q1', plays);
  const corrected = [{ ...plays[0], micros: 9_000_000 }];

  await expect(publishLines(member, 'Q1', corrected)).rejects.toThrow('--replace');
  expect(await publishLines(member, 'Q1', corrected, { replace: true, dryRun: true })).toMatchObject({
    outcome: 'replaced',
  });
  expect(await amounts()).toEqual([2_500_000, 2_500_000]);

  await publishLines(member, 'Q1', corrected, { replace: true });
  expect(await amounts()).toEqual([9_000_000]);
});

it('withdraws a statement from the member and from its distribution, and records who did', async () => {
  await publishLines(member, member.id, plays);
  expect(await office.list(listStatements, { ref: member.id })).toMatchObject([{ member: member.email }]);
  await office.send(withdrawStatement, { member: member.email, ref: member.id });

  expect(await amounts()).toEqual([]);
  expect(await office.list(listStatements, { ref: member.id })).toEqual([]);
  expect(await auditOf(member, 'statement')).toMatchObject([
    { action: 'statement withdraw', operator: 'operator@songtally.test', details: { totalCents: 500 } },
    { action: 'statement publish' },
  ]);
});

it('shows nothing of a statement in parts until it is whole', async () => {
  const [first, last] = plays.map((play) => toPart([usageLine(play)]));
  const { partId } = await office.send(uploadStatementPart, { member: member.email, part: first });
  const publish = (details) =>
    office.send(publishStatement, {
      member: member.email,
      ref: 'Q1',
      currency: 'EUR',
      partIds: [partId],
      ...details,
    });
  expect(await amounts()).toEqual([]);

  await expect(publish({ partIds: [partId, partId] })).rejects.toThrow('twice');
  await expect(publish({ member: (await memberWithSong()).email })).rejects.toThrow(
    'not sent for this member',
  );
  expect(await publish({ part: last })).toMatchObject({ lines: 2, totalCents: 500 });
});

it("refuses a line for another member's song", async () => {
  const { songId } = await memberWithSong();
  await expect(publishLines(member, 'Q1', [...plays, { ...plays[0], songId }])).rejects.toThrow(
    'has no song',
  );
  expect(await amounts()).toEqual([]);
});

it('rounds once, so that lines under half a cent are not lost', async () => {
  const dust = range(400).map(() => ({ ...plays[0], dsp: 'Spotify', micros: 2917 }));
  expect((await publishLines(member, 'Q1', dust)).totalCents).toBe(117);
});

it('refuses a statement that would take a sum past the exact range', async () => {
  await publishLines(member, 'Q1', [{ ...plays[0], micros: 5e15 }]);
  await expect(publishLines(member, 'Q2', [{ ...plays[1], micros: 5e15 }])).rejects.toThrow('too large');
  expect(await amounts()).toEqual([5e15]);
});
