import { range, sumBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { importWorks, WORKS_PER_REQUEST } from '../../domain/calls/office/catalogue';
import { approveSong, removeImportedSong } from '../../domain/calls/office/songs';
import { LIMITS } from '../../domain/limits';
import { findMember, memberDocument } from '../../functions/members/member';
import { bytesOfRow } from '../../functions/repertoire/size';
import { readRepertoire } from '../../functions/repertoire/snapshot';
import { writeValues } from '../../functions/storage/values';
import { runOfficeCommand, temporaryFile } from '../support/commandLine';
import { FILLING_MS, fullTags, noise, watchCommits } from '../support/limits';
import { songUnderReview } from '../support/registration';
import { importSongs, memberWithSong } from '../support/society';

jest.setTimeout(FILLING_MS);

const { instance, expectCommitsToFit } = watchCommits();

const recordOf = (member) => findMember(instance.backend, member.email);

const setBytes = async (member, bytes) =>
  memberDocument(instance.backend, (await recordOf(member)).id).update({ 'repertoire.bytes': bytes });

const tag = (member, tags) => instance.callAs(member, 'PATCH', `/songs/${member.songId}/tags`, { tags });

/** Puts songs straight into a member's snapshot. As many as `bytes` has room for get the longest title and full tags. */
async function fillRepertoire(member, { songs, bytes }) {
  const { backend } = instance;
  const owner = await recordOf(member);
  const [first] = await readRepertoire(backend, owner);
  const fullest = () => ({ ...first, title: noise(), tags: fullTags() });
  const fullestSongs = (bytes - songs * bytesOfRow(first)) / (bytesOfRow(fullest()) - bytesOfRow(first));
  const others = range(1, songs).map((number) => ({
    ...(number <= fullestSongs ? fullest() : first),
    number,
    songId: `song${number}`,
    workCode: `X${number}`,
  }));
  const rows = [first, ...others];
  const packId = await writeValues(backend, { ownerId: owner.id, purpose: 'repertoire' }, { rows });
  const size = { rows: songs, listed: songs, bytes: sumBy(rows, bytesOfRow) };
  const repertoire = { ...size, revision: 2, snapshot: { packId, revision: 1 } };
  await memberDocument(backend, owner.id).update({ repertoire });
}

it('takes the last song that fits a repertoire, by number and by size', async () => {
  const member = await memberWithSong();
  await fillRepertoire(member, { songs: LIMITS.songsPerMember - 1, bytes: LIMITS.repertoireBytes - 9000 });
  const work = {
    title: noise(),
    tags: fullTags(),
    shares: [{ name: noise(), role: 'author', percent: 100 }],
  };
  const importOne = () =>
    instance.office.send(importWorks, { member: member.email, works: [{ ...work, workCode: noise(64) }] });
  const untagged = [member.songId, `song${LIMITS.songsPerMember - 2}`];

  await importOne();
  await expect(importOne()).rejects.toThrow('at most 50000 songs');
  expect(
    await instance.callAs(member, 'POST', '/songs/tags', { songIds: untagged, add: fullTags() }),
  ).toMatchObject({ status: 413, body: { message: expect.stringContaining('at most 64 MB') } });

  expectCommitsToFit();
  const { revision, snapshot } = (await recordOf(member)).repertoire;
  expect(snapshot.revision).toBe(revision);
  expect((await member.get('/songs')).total).toBe(LIMITS.songsPerMember);
});

it('writes nothing of a catalogue whose requests each fit, but not together', async () => {
  const member = await memberWithSong();
  await setBytes(member, LIMITS.repertoireBytes - WORKS_PER_REQUEST * 200);
  const works = range(WORKS_PER_REQUEST * 2).map((number) => `K${number},Song ${number},Ann,author,100`);
  const fileOf = (rows) =>
    temporaryFile('works.csv', ['work_code,title,party,role,share', ...rows].join('\n'));
  const load = (rows, ...more) =>
    runOfficeCommand('catalogue', 'import', fileOf(rows), '--member', member.email, ...more);

  expect((await load(works.slice(WORKS_PER_REQUEST), '--dry-run')).ok).toBe(true);
  for (const more of [['--dry-run'], []]) {
    expect(await load(works, ...more)).toMatchObject({
      ok: false,
      stderr: expect.stringContaining('at most 64 MB'),
    });
  }
  expect((await member.get('/songs')).total).toBe(1);
});

it('lets a repertoire that is past its size shrink, and have its songs approved', async () => {
  const member = await memberWithSong();
  const [summer, live] = ['Summer', 'Live'].map((value) => ({ kind: 'custom', value }));
  await tag(member, [summer, live]);
  const song = await songUnderReview([member]);
  await setBytes(member, LIMITS.repertoireBytes * 2);

  expect((await tag(member, [summer])).status).toBe(200);
  expect((await tag(member, [summer, live])).status).toBe(413);
  await instance.office.send(approveSong, { id: song.id, iswc: 'T0345246801' });
  expect((await member.get(`/songs/${song.id}`)).status).toBe('registered');
});

it('weighs a repertoire that was stored without its size, and keeps count from then on', async () => {
  const member = await memberWithSong();
  const { Leaving } = await importSongs(member, ['Leaving', 'Staying']);
  await setBytes(member, FieldValue.delete());

  await tag(member, fullTags());
  await instance.office.send(removeImportedSong, { id: Leaving });
  await songUnderReview([member]);

  const owner = await recordOf(member);
  expect(owner.repertoire.bytes).toBe(sumBy(await readRepertoire(instance.backend, owner), bytesOfRow));
});
