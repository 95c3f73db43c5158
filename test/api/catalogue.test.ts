import { importWorks } from '@domain/calls/office/catalogue';
import { approveSong, removeImportedSong } from '@domain/calls/office/songs';
import { readTagLabel } from '@domain/tags';
import { freshIpi } from '../support/identifiers';
import { differencesOf } from '../support/records';
import { songUnderReview } from '../support/registration';
import { importSongs, newMember, office, publishLines } from '../support/society';

const ISWC = 'T-034.524.680-1';

let member;
beforeEach(async () => (member = await newMember()));

const work = (workCode, fields = {}) => ({
  workCode,
  title: `Work ${workCode}`,
  shares: [{ name: 'Guest', role: 'composer', percent: 99.99 }],
  ...fields,
});
const load = (works, dryRun = false) => office.send(importWorks, { member: member.email, works, dryRun });

it('adds a work once, and nothing on a dry run', async () => {
  expect(await load([work('A1')], true)).toMatchObject({ added: 1, updated: 0, unchanged: 0 });
  expect(await member.all('/songs')).toEqual([]);
  await load([work('A1')]);
  expect(await load([work('A1'), work('A2')])).toMatchObject({ added: 1, updated: 0, unchanged: 1 });
  expect(await member.all('/songs')).toMatchObject([
    { status: 'registered', durationSec: null },
    { workCode: 'A2' },
  ]);
});

it("updates by code or else ISWC, and keeps what the file leaves out and the member's own tags", async () => {
  await load([
    work('A1', { iswc: ISWC, durationSec: 200, tags: ['album:Old', 'genre:Pop'].map(readTagLabel) }),
  ]);
  const [{ id }] = await member.all('/songs');
  await member.call('PATCH', `/songs/${id}/tags`, { tags: ['album:Old', 'genre:Jazz'].map(readTagLabel) });

  await load([work('a-1', { tags: ['album:New', 'genre:Rock'].map(readTagLabel) })]);
  await load([work('B1', { iswc: ISWC })]);
  await load([work('A1')]);
  expect(await member.all('/songs')).toMatchObject([
    { workCode: 'A1', iswc: null },
    { id, workCode: 'B1', durationSec: 200, tags: ['album:New', 'genre:Jazz'].map(readTagLabel) },
  ]);
  expect(await differencesOf(member)).toEqual([]);
});

it('refuses a faulty work by name, and writes none of the others', async () => {
  const faults = [
    [
      work('B', { shares: [{ name: 'Guest', role: 'author', percent: 90 }] }),
      '"Work B": Shares must total 100%',
    ],
    [work('B', { tags: [{ kind: 'year', value: '1066' }] }), '"Work B": The release year'],
    [work('a'), 'Works A and a are the same song'],
    [work('B', { iswc: ISWC }), `would both have the ISWC ${ISWC}`],
  ];
  for (const [faulty, message] of faults)
    await expect(load([work('A', { iswc: ISWC }), faulty])).rejects.toThrow(message);
  expect(await member.all('/songs')).toEqual([]);
});

it('gives an ISWC to one song where two imports bring it at once', async () => {
  await Promise.allSettled(['A', 'B'].map((code) => load([work(code, { iswc: ISWC })])));
  expect(await member.all('/songs')).toMatchObject([{ iswc: ISWC }]);
});

it('knows a member by IPI, without giving them the song', async () => {
  const cowriter = await newMember({ name: 'Second Writer', ipiNumber: freshIpi() });
  await load([
    work('A1', {
      shares: [{ name: 'WRITER, S.', ipiNumber: cowriter.ipiNumber, role: 'author', percent: 100 }],
    }),
  ]);
  const [{ id }] = await member.all('/songs');
  expect((await member.get(`/songs/${id}`)).shares).toMatchObject([
    { partyId: cowriter.partyId, name: 'Second Writer' },
  ]);
  expect((await cowriter.call('GET', `/songs/${id}`)).status).toBe(404);
});

it('updates a song from the app only once it is registered, and then for all who have it', async () => {
  const cowriter = await newMember();
  const { id, workCode } = await songUnderReview([member, cowriter]);
  await expect(load([work(workCode)])).rejects.toThrow('still under_review');
  await office.send(approveSong, { id });
  await load([work(workCode, { title: 'Corrected' })]);
  expect(await cowriter.all('/songs')).toMatchObject([{ id, title: 'Corrected' }]);
  await expect(office.send(removeImportedSong, { id })).rejects.toThrow('Only an imported work');
});

it('removes a work without usages, which can be imported again', async () => {
  const ids = await importSongs(member, [work('A'), work('B')]);
  await publishLines(member, 'Q1', [{ songId: ids['Work A'], playedAt: '2020-03', micros: 0 }]);
  await expect(office.send(removeImportedSong, { id: ids['Work A'] })).rejects.toThrow('has usages');

  await office.send(removeImportedSong, { id: ids['Work B'] });
  expect((await member.call('GET', `/songs/${ids['Work B']}`)).status).toBe(404);
  expect(await member.all('/songs')).toHaveLength(1);
  expect((await load([work('B')])).added).toBe(1);
  expect(await member.all('/songs')).toHaveLength(2);
});
