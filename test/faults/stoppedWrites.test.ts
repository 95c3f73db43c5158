import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { toPart } from '../../dev/backend/publishing';
import { publishStatement, uploadStatementPart } from '../../domain/calls/office/statements';
import { readLedger } from '../../functions/ledger/ledger';
import { findMember } from '../../functions/members/member';
import { startInstance } from '../support/instance';
import { ballast } from '../support/limits';
import { differencesOf } from '../support/records';
import { memberWithSong, publishLines, usageLine } from '../support/society';

/** Commits that may still pass. The next one meets `fate`, and after it the instance is as good as dead. */
let commitsLeft = Infinity;
let fate;
let dying;

beforeAll(async () => {
  dying = await startInstance({
    onCommit: () => (--commitsLeft >= 0 ? 'pass' : commitsLeft === -1 ? fate : 'drop'),
  });
});
afterAll(() => dying.stop());

async function succeed(answering) {
  const { status, body } = await answering;
  if (status !== 200) throw new Error(JSON.stringify(body));
  return body;
}

async function publishing(ref, totalAfter, { isLarge = false } = {}) {
  const member = await memberWithSong();
  const play = (units) => ({ songId: member.songId, playedAt: '2020-03-04', micros: units * 1e6 });
  await publishLines(member, 'Q1', [play(1)]);
  await publishLines(member, 'Q2', [play(2)]);
  const first = toPart([play(10), ...(isLarge ? ballast(member) : [])].map(usageLine));
  const part = toPart([usageLine(play(20))]);
  return {
    member,
    states: [
      [300, 300],
      [totalAfter, totalAfter],
    ],
    async act() {
      const { partId } = await dying.office.send(uploadStatementPart, { member: member.email, part: first });
      const statement = { member: member.email, ref, currency: 'EUR', replace: true };
      await dying.office.send(publishStatement, { ...statement, partIds: [partId], part });
    },
    observe: async () => [
      (await member.get('/reports/broadcast')).amountCents,
      (await member.all('/usages')).reduce((sum, usage) => sum + usage.amountCents, 0),
    ],
  };
}

async function replacingInBundle() {
  const replacing = await publishing('Q2', 3100, { isLarge: true });
  const { member } = replacing;
  for (const count of range(23)) {
    await publishLines(member, `S${count}`, [
      { songId: member.songId, playedAt: '2020-03', micros: 0, count },
    ]);
  }
  const { bundles } = await readLedger(dying.backend, await findMember(dying.backend, member.email));
  expect(bundles).not.toEqual([]);
  return replacing;
}

async function registering() {
  const member = await memberWithSong();
  const shares = [{ partyId: member.partyId, role: 'author', percent: 100 }];
  const song = { id: randomUUID(), title: 'Fresh', durationSec: 200, language: 'en', shares, typedName: 'T' };
  return {
    member,
    states: [[], ['pending_signatures', 'awaiting_user', 'signed']],
    act: () => succeed(dying.callAs(member, 'POST', '/songs', song)),
    async observe() {
      const documents = await member.all('/documents');
      for (const { fileUrl } of documents) await member.get(fileUrl);
      return [
        ...(await member.all('/songs?q=Fresh')).map(({ status }) => status),
        ...documents.map(({ state }) => state),
      ];
    },
  };
}

async function signing() {
  const registration = await registering();
  await registration.act();
  const [{ id }] = await registration.member.all('/documents');
  return {
    ...registration,
    states: [registration.states[1], ['under_review', 'complete', 'complete']],
    act: () =>
      succeed(dying.callAs(registration.member, 'POST', `/documents/${id}/sign`, { typedName: 'T' })),
  };
}

it.each([
  ['a publish', () => publishing('Q3', 3300)],
  ['a replace', () => publishing('Q2', 3100)],
  ['a large publish', () => publishing('Q3', 3300, { isLarge: true })],
  ['a large replace', () => publishing('Q2', 3100, { isLarge: true })],
  ['a replace within a bundle', replacingInBundle],
  ['a registration', registering],
  ['a signature', signing],
])(
  '%s that is stopped at any write leaves the old state or the new, and a retry finishes it',
  async (_, arrange) => {
    const seen = new Set();
    // Losing one commit's answer leaves what dropping the next would, so only the first needs dropping.
    for (let step = -1, wasStopped = true; wasStopped; step++) {
      const { member, states, act, observe } = await arrange();
      [commitsLeft, fate] = step < 0 ? [0, 'drop'] : [step, 'lose'];
      await act().catch(() => {});
      wasStopped = commitsLeft < 0;
      commitsLeft = Infinity;

      const state = await observe();
      expect(states).toContainEqual(state);
      if (wasStopped) seen.add(String(state));

      await act();
      expect(await observe()).toEqual(states[1]);
      expect(await differencesOf(member)).toEqual([]);
    }
    expect(seen.size).toBe(2);
  },
);
