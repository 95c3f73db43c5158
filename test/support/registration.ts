import { randomBytes, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { extensionOf, partCount, UPLOAD_PART_BYTES } from '../../domain/attachments';
import { signDocument } from '../../domain/calls/documents';
import { uploadPart } from '../../domain/calls/files';
import { submitSong } from '../../domain/calls/registration';
import { equalShares, toPercent } from '../../domain/shares';

/** Equal shares for members, and for non-members given as `{name, ipiNumber?}`. */
export const sharesOf = (parties, role = 'author') =>
  equalShares(parties.length).map((hundredths, index) => {
    const { partyId, name, ipiNumber } = parties[index];
    return {
      role,
      percent: toPercent(hundredths),
      ...(partyId ? { partyId } : { party: { name, ipiNumber } }),
    };
  });

/** A valid body for `POST /songs`, with these authors. */
export const entryBy = (authors, fields = {}) => ({
  id: randomUUID(),
  title: 'Harbour Lights',
  durationSec: 205,
  language: 'en',
  shares: sharesOf(authors),
  typedName: authors[0].name,
  ...fields,
});

/** The first of the authors submits a song. */
export const submitBy = (authors, fields?) => authors[0].send(submitSong, entryBy(authors, fields));

export const waitingId = async (member, song) => (await member.get(`/songs/${song.id}`)).waitingDocumentId;

export const signFor = async (member, song) =>
  member.send(signDocument, { id: await waitingId(member, song), typedName: member.name });

/** A song that all of its members have signed. */
export async function songUnderReview(authors, fields?) {
  const song = await submitBy(authors, fields);
  for (const member of authors.filter(({ partyId }) => partyId)) await signFor(member, song);
  return song;
}

/** Noise that starts as a WAV file does. */
export const waveBytes = (size) =>
  Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVEfmt '), randomBytes(size - 16)]);

export async function upload(member, songId, fileName, whole) {
  const file = { songId, extension: extensionOf(fileName), size: whole.length };
  const partIds = [];
  for (const index of range(partCount(whole.length))) {
    const bytes = whole.subarray(index * UPLOAD_PART_BYTES, (index + 1) * UPLOAD_PART_BYTES);
    partIds.push((await member.send(uploadPart, { ...file, index, bytes })).partId);
  }
  return { fileName, size: whole.length, partIds };
}
