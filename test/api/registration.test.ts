import { createHash, randomInt } from 'node:crypto';
import { omit, range } from 'es-toolkit';
import { approveSong, rejectSong } from '@domain/calls/office/songs';
import { CONSENT } from '@domain/consent';
import { readIswc } from '@domain/identifiers';
import { freshIpi } from '../support/identifiers';
import { mailTo } from '../support/mail';
import { pdfText } from '../support/pdf';
import { mailsAbout } from '../support/records';
import { entryBy, sharesOf, signFor, songUnderReview, submitBy, waitingId } from '../support/registration';
import { importSongs, newMember, office } from '../support/society';

let owner, cowriter;
beforeEach(async () => {
  [owner, cowriter] = await Promise.all([
    newMember(),
    newMember({ name: 'Ελένη Петрова 山田', ipiNumber: freshIpi(), locale: 'de' }),
  ]);
});

const freshIswc = () => readIswc(`T${randomInt(1e9, 1e10)}`) ?? freshIswc();
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const documentsOf = async (member) =>
  (await member.all('/documents')).map(({ kind, state }) => `${kind} ${state}`);

describe('submitting', () => {
  it('signs the very declaration that was previewed, and asks every member to confirm', async () => {
    const entry = entryBy([owner, { name: 'E. P.', ipiNumber: cowriter.ipiNumber }, { name: 'Guest' }], {
      title: '  Harbour\nLights ',
      altTitle: '',
    });
    const preview = (await owner.call('POST', '/songs/declaration', entry)).body;
    const { body: song } = await owner.call('POST', '/songs', {
      ...entry,
      status: 'registered',
      ownerId: cowriter.id,
    });

    expect(song).toMatchObject({
      title: 'Harbour Lights',
      altTitle: null,
      status: 'pending_signatures',
      ownerId: owner.id,
    });
    expect(song.yetToSign.map(({ partyId }) => partyId)).toEqual([owner.partyId, cowriter.partyId]);
    expect(await documentsOf(owner)).toEqual(['confirmation awaiting_user', 'declaration signed']);
    expect((await owner.all('/documents'))[1]).toMatchObject({
      typedName: owner.name,
      sha256: sha256(preview),
    });
    expect(await cowriter.all(`/documents?songId=${song.id}`)).toMatchObject([
      { title: 'Anteilsbestätigung', state: 'awaiting_user' },
    ]);
    expect((await mailTo(cowriter.email, 'Unterschrift erbeten')).text).toContain('Harbour Lights');
  });

  it('makes one song of the same submission twice at once, and refuses other content under its id', async () => {
    const entry = entryBy([owner, cowriter]);
    const answers = await Promise.all([entry, entry].map((body) => owner.call('POST', '/songs', body)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200]);
    expect(answers[0].body).toEqual(answers[1].body);
    expect((await owner.call('POST', '/songs', { ...entry, title: 'Other' })).status).toBe(409);
    expect(await documentsOf(cowriter)).toHaveLength(1);
    expect(await mailsAbout(cowriter, entry.title)).toHaveLength(1);
  });

  it('applies every rule again', async () => {
    const own = (percent) => ({ partyId: owner.partyId, role: 'author', percent });
    const faults = [
      [{ id: 'not-a-uuid' }, 'UUID'],
      [{ title: ' ' }, 'title'],
      [{ title: 'x'.repeat(201) }, 'title'],
      [{ durationSec: 0 }, 'durationSec'],
      [{ durationSec: 3601 }, 'durationSec'],
      [{ typedName: '' }, 'typedName'],
      [{ releaseYear: 1899 }, 'release year'],
      [{ isrc: 'USS1Z99A0001' }, 'ISRC'],
      [{ shares: [own(99.99)] }, 'total 100%'],
      [{ shares: [own(99.999)] }, 'two decimals'],
      [{ shares: sharesOf([owner], 'composer') }, 'one author'],
      [{ shares: sharesOf([cowriter, { name: 'Alias', ipiNumber: cowriter.ipiNumber }]) }, 'once per role'],
      [{ shares: sharesOf([{ partyId: 'nobody' }]) }, 'no party'],
      [{ shares: sharesOf(range(51).map((number) => ({ name: `Guest ${number}` }))) }, 'at most 50 parties'],
    ];
    for (const [fields, cause] of faults) {
      expect(await owner.call('POST', '/songs', entryBy([owner], fields))).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(cause) },
      });
    }
    expect(await owner.all('/songs')).toEqual([]);
  });
});

describe('signing', () => {
  it("puts the song in a co-writer's repertoire, with tags of their own", async () => {
    const song = await submitBy([owner, cowriter], { album: 'Tides' });
    await owner.call('PATCH', `/songs/${song.id}/tags`, { tags: [{ kind: 'custom', value: 'Private' }] });
    expect(await cowriter.all('/songs')).toEqual([]);

    const signed = await signFor(cowriter, song);
    expect(await cowriter.all('/songs')).toMatchObject([
      { status: 'pending_signatures', tags: [{ value: 'Tides' }] },
    ]);
    const again = (action, body) => cowriter.call('POST', `/documents/${signed.id}/${action}`, body);
    expect((await again('sign', { typedName: cowriter.name })).body).toEqual(signed);
    expect((await again('sign', { typedName: 'Someone Else' })).status).toBe(409);
    expect((await again('decline', { reason: 'Too late' })).status).toBe(409);
  });

  it('goes to review once where the last signatures arrive together, and certifies them all', async () => {
    const song = await submitBy([owner, cowriter]);
    const [waiting] = await cowriter.all('/documents');
    const shown = await cowriter.get(waiting.fileUrl);
    await Promise.all([signFor(owner, song), signFor(cowriter, song)]);

    const { status, timeline } = await cowriter.get(`/songs/${song.id}`);
    expect([status, ...timeline.map(({ event }) => event)]).toEqual([
      'under_review',
      'submitted',
      'signed',
      'signed',
      'completed',
    ]);
    const documents = [...(await owner.all('/documents')), ...(await cowriter.all('/documents'))];
    expect(documents.map(({ state }) => state)).toEqual(['complete', 'complete', 'complete']);
    expect(sha256(await cowriter.get(`${waiting.fileUrl}?edition=signed`))).toBe(waiting.sha256);

    const unspaced = (text) => text.replace(/\s/g, '');
    const certified = unspaced(pdfText(await owner.get(documents[0].fileUrl)));
    const evidence = [
      owner.id,
      cowriter.id,
      `Typed name ${cowriter.name}`,
      CONSENT.confirmation.de,
      sha256(shown),
      documents[2].signedAt.slice(11, 19),
    ];
    for (const fact of evidence) expect(certified).toContain(unspaced(fact));
  });

  it('reminds those who have yet to sign, once a day', async () => {
    const { id } = await submitBy([owner, cowriter]);
    expect((await owner.call('POST', `/songs/${id}/remind`)).body.can.remind).toBe(false);
    expect((await owner.call('POST', `/songs/${id}/remind`)).status).toBe(429);
    expect(await mailsAbout(cowriter, 'fehlt noch')).toHaveLength(1);
  });
});

describe('going back to draft', () => {
  it('follows a decline, whose reason the owner sees until they submit again', async () => {
    const song = await submitBy([owner, cowriter]);
    const declinedId = await waitingId(cowriter, song);
    await cowriter.call('POST', `/documents/${declinedId}/decline`, { reason: 'I wrote more.' });
    expect(await owner.get(`/songs/${song.id}`)).toMatchObject({
      status: 'draft',
      setback: { name: cowriter.name, reason: 'I wrote more.' },
    });
    expect((await mailTo(owner.email, 'Signature declined')).text).toContain('I wrote more.');

    expect(await submitBy([owner, cowriter], { id: song.id })).toMatchObject({
      status: 'pending_signatures',
      setback: null,
    });
    expect(await documentsOf(cowriter)).toEqual(['confirmation awaiting_user', 'confirmation void']);
    expect((await cowriter.call('POST', `/documents/${declinedId}/sign`, { typedName: 'C' })).status).toBe(
      409,
    );
  });

  it("gives a co-writer who signs again the song's new album, beside the tags that they added", async () => {
    const song = await submitBy([owner, cowriter], { album: 'Wrong' });
    await signFor(cowriter, song);
    await cowriter.call('POST', '/songs/tags', {
      songIds: [song.id],
      add: [{ kind: 'custom', value: 'Own' }],
    });
    await owner.call('POST', `/songs/${song.id}/withdraw`);
    await signFor(cowriter, await submitBy([owner, cowriter], { id: song.id, album: 'Right' }));
    expect(await cowriter.all('/songs')).toMatchObject([{ tags: [{ value: 'Right' }, { value: 'Own' }] }]);
  });

  it('follows the editing of a rejected song, which co-writers then lose', async () => {
    const { id } = await songUnderReview([owner, cowriter]);
    await office.send(rejectSong, { id, reason: 'Wrong title.' });
    expect((await cowriter.get(`/songs/${id}`)).setback.reason).toBe('Wrong title.');
    expect((await mailTo(owner.email, 'Song rejected')).text).toContain('Wrong title.');

    const edited = await owner.call(
      'PUT',
      `/songs/${id}`,
      omit(entryBy([owner, cowriter], { title: 'Right' }), ['id', 'typedName']),
    );
    expect(edited.body).toMatchObject({ title: 'Right', status: 'draft' });
    expect(await documentsOf(cowriter)).toEqual(['confirmation void']);
    expect(await cowriter.all('/songs')).toEqual([]);
    expect((await cowriter.call('GET', `/songs/${id}`)).status).toBe(404);
  });
});

it("approval refuses a wrong ISWC or a signer's other work code, and issues a certificate", async () => {
  const { id } = await songUnderReview([owner, cowriter]);
  await importSongs(cowriter, [{ title: 'Older', workCode: 'W1' }]);
  await expect(office.send(approveSong, { id, iswc: 'T-034.524.680-2' })).rejects.toThrow('not a valid ISWC');
  await expect(office.send(approveSong, { id, workCode: 'w-1' })).rejects.toThrow(
    'would both have the work code',
  );

  const iswc = freshIswc();
  await office.send(approveSong, { id, iswc, workCode: 'W2' });
  const { status, certifications } = await cowriter.get(`/songs/${id}`);
  expect(status).toBe('registered');
  expect(pdfText(await cowriter.get(certifications[0].documentUrl))).toContain(iswc);
  expect((await mailTo(cowriter.email, 'Song registriert')).text).toContain(`W2, ${iswc}`);
  await expect(
    office.send(approveSong, { id: (await songUnderReview([await newMember()])).id, iswc }),
  ).rejects.toThrow('already the ISWC');
});

it('two approvals at once cannot give out one work code', async () => {
  const songs = [await songUnderReview([owner]), await songUnderReview([owner])];
  await Promise.allSettled(songs.map(({ id }) => office.send(approveSong, { id, workCode: 'W1' })));
  expect(await owner.all('/songs?status=registered')).toHaveLength(1);
});
