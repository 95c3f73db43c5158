import { getFirestore } from 'firebase-admin/firestore';
import { publishStatement, uploadStatementPart } from '@domain/calls/office/statements';
import { prune } from '@domain/calls/office/upkeep';
import { localAdminApp } from '../../dev/backend/deployment';
import { toPart } from '../../dev/backend/publishing';
import { differencesOf } from '../support/records';
import { memberWithSong, office, publishLines, usageLine } from '../support/society';

const DAY_MS = 86_400_000;

async function packsOf(member) {
  const db = getFirestore(await localAdminApp());
  return (await db.collection('packs').where('ownerId', '==', member.id).get()).docs;
}

const playOf = (member, micros) => ({ songId: member.songId, playedAt: '2020-03-04', micros });

it.each([
  ['summary-2020', /Statement Q1: broadcast-summary-2020 does not agree/],
  ['block-0', /Statement Q1: totalCents is 100, but the lines give 700/],
])('verify finds a %s that has been changed', async (item, difference) => {
  const chunks = [];
  const members = [await memberWithSong(), await memberWithSong()];
  for (const [index, member] of members.entries()) {
    await publishLines(member, 'Q1', [playOf(member, [1e6, 7e6][index])]);
    const volume = (await packsOf(member)).find((pack) => pack.get('purpose') === 'volume');
    chunks.push(await volume.ref.collection('chunks').doc(`broadcast-${item}.0`).get());
  }
  expect(await differencesOf(members[0])).toEqual([]);

  await chunks[0].ref.set(chunks[1].data());
  expect((await differencesOf(members[0])).join('\n')).toMatch(difference);
  await chunks[0].ref.delete();
  expect((await differencesOf(members[0])).join('\n')).toMatch(/cannot be read/);
});

it('prune removes what is superseded or abandoned, and only after its grace period', async () => {
  const member = await memberWithSong();
  await publishLines(member, 'Q1', [playOf(member, 1e6)]);
  await publishLines(member, 'Q1', [playOf(member, 2e6)], { replace: true });
  const part = toPart([usageLine(playOf(member, 3e6))]);
  const { partId } = await office.send(uploadStatementPart, { member: member.email, part });
  const packs = await packsOf(member);

  await office.send(prune, {});
  expect(await packsOf(member)).toHaveLength(packs.length);

  const released = packs.filter((pack) => pack.get('expiresAt'));
  for (const pack of released)
    await pack.ref.update({ expiresAt: new Date(pack.get('expiresAt').toMillis() - DAY_MS) });
  const late = { member: member.email, ref: 'Q2', currency: 'EUR', partIds: [partId] };
  await expect(office.send(publishStatement, late)).rejects.toThrow('expired');
  await office.send(prune, {});

  expect((await packsOf(member)).map((pack) => pack.get('purpose')).sort()).toEqual([
    'ledger',
    'repertoire',
    'volume',
  ]);
  for (const pack of released) expect(await pack.ref.listCollections()).toEqual([]);
  expect(await differencesOf(member)).toEqual([]);
});
