import { randomUUID } from 'node:crypto';
import { updateMember } from '@domain/calls/office/members';
import { freshIpi } from '../support/identifiers';
import { entryBy, signFor, submitBy } from '../support/registration';
import { newMember, office } from '../support/society';

const freshWord = () => `x${randomUUID().slice(0, 8)}`;
const search = async (member, q) => (await member.get(`/parties?q=${encodeURIComponent(q)}`)).items;

it("finds a member by their name's words or their IPI, and shows no e-mail address", async () => {
  const surname = freshWord();
  const [seeker, sought] = await Promise.all([
    newMember(),
    newMember({ name: `Zoé 山田 ${surname}`, ipiNumber: freshIpi() }),
  ]);
  const { partyId: id, name, ipiNumber } = sought;
  for (const q of [
    surname.slice(0, 7),
    name,
    `${surname.toUpperCase()}, zoe`,
    `田 ${surname}`,
    String(Number(ipiNumber)),
  ]) {
    expect(await search(seeker, q)).toEqual([
      { id, name, ipiNumber, type: 'author', isMember: true, lastUsedAt: null },
    ]);
  }
  expect(await search(seeker, sought.email)).toEqual([]);

  await office.send(updateMember, { member: sought.email, disabled: true });
  expect(await search(seeker, surname)).toEqual([]);
});

it('keeps a non-member to the member who entered them', async () => {
  const [owner, cowriter] = await Promise.all([newMember(), newMember()]);
  const name = freshWord();
  await signFor(cowriter, await submitBy([owner, cowriter, { name }]));
  const [guest] = await search(owner, name);

  expect(await search(cowriter, name)).toEqual([]);
  expect((await cowriter.call('POST', '/songs', entryBy([cowriter, { partyId: guest.id }]))).status).toBe(
    400,
  );
  expect((await submitBy([owner, { partyId: guest.id }])).shares[1]).toMatchObject({
    partyId: guest.id,
    name,
    isMember: false,
  });
});

it('lists the parties used most recently, without the member themselves', async () => {
  const [owner, cowriter] = await Promise.all([newMember(), newMember({ name: 'Second Writer' })]);
  await submitBy([owner, cowriter]);
  await submitBy([owner, { name: 'Guest' }]);
  expect((await owner.all('/parties')).map(({ name }) => name)).toEqual(['Guest', 'Second Writer']);
});
