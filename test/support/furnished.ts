import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { fileClaim } from '../../domain/calls/claims';
import { uploadPart } from '../../domain/calls/files';
import { addCertification } from '../../domain/calls/office/songs';
import { submitSong } from '../../domain/calls/registration';
import { LAST_YEAR, schedule, settle, TODAY } from './payments';
import { importSongs, newMember, office, publishLines } from './society';

export const LONG_TITLE =
  'Donaudampfschifffahrtsgesellschaftskapitänswalzer and the long way home '.repeat(3).slice(0, 199) + '!';

/** A member with one of every kind of record, a 200-character title and amounts of nine digits. */
export async function furnishedMember(details = {}) {
  const member = await newMember({ name: 'Maximiliane von Oberhausen-Wittgenstein Musikverlag', ...details });
  const tags = [{ kind: 'album', value: LONG_TITLE }];
  const { [LONG_TITLE]: songId, Echo: echo } = await importSongs(member, [
    { title: LONG_TITLE, tags },
    'Echo',
  ]);

  const statementIds = [];
  for (const number of range(4)) {
    const playedAt = `${LAST_YEAR - (number % 2)}-1${Math.floor(number / 2)}`;
    const lines = [
      {
        songId,
        playedAt: `${playedAt}-04T21:14`,
        show: 'Die lange Nacht der Volksmusik',
        micros: 123_456_789_010_000,
      },
      { songId, playedAt, dsp: 'Spotify', count: 987_654_321, micros: 101_010_101_990_000 },
      {
        songId: echo,
        playedAt: `${LAST_YEAR}-07`,
        channelType: 'tv',
        country: 'GS',
        count: 0,
        micros: -9e12,
      },
    ];
    statementIds.push((await publishLines(member, `S${number}`, lines, { issuedOn: `${playedAt}-28` })).id);
  }
  const adjustments = [
    { reason: 'Withholding tax under the double taxation treaty', amountCents: -1_234_567_890 },
  ];
  await settle(member, 'P1', ['S1'], { on: `${LAST_YEAR}-01-01` });
  const payment = await settle(member, 'P0', ['S0'], { on: TODAY, adjustments });
  await schedule(member, 'P2', ['S2']);

  const [id, bytes] = [randomUUID(), Buffer.from(LONG_TITLE)];
  const { partId } = await member.send(uploadPart, {
    songId: id,
    extension: 'txt',
    size: bytes.length,
    index: 0,
    bytes,
  });
  const { waitingDocumentId: documentId } = await member.send(submitSong, {
    id,
    title: LONG_TITLE,
    durationSec: 205,
    language: 'de',
    shares: [{ partyId: member.partyId, role: 'author', percent: 100 }],
    attachment: { fileName: 'Lyrics.txt', size: bytes.length, partIds: [partId] },
    typedName: member.name,
  });
  const pdfBase64 = (await member.get(`/documents/${documentId}/file`)).toString('base64');
  const certification = await office.send(addCertification, {
    songId,
    type: 'Gold',
    issuedAt: TODAY,
    pdfBase64,
  });
  const claim = await member.send(fileClaim, {
    songId,
    channel: LONG_TITLE,
    country: 'GS',
    playedAt: `${LAST_YEAR}-01-02T03:04`,
  });

  const ids = {
    songId,
    pendingSongId: id,
    documentId,
    certificationId: certification.id,
    paymentId: payment.id,
  };
  return { ...member, ids: { ...ids, statementId: statementIds[0], claimId: claim.id, partId } };
}

/** A link to each of the member's screens, by its route's file. */
export const screensOf = ({ songId, certificationId, documentId, paymentId, statementId }) => ({
  '(tabs)/index': '/',
  '(tabs)/reports': '/reports',
  '(tabs)/payments': '/payments',
  '(tabs)/repertoire': '/repertoire',
  '(tabs)/settings': '/settings',
  usages: '/usages',
  'ranking/[by]': '/ranking/song?medium=online',
  'payment/[id]/index': `/payment/${paymentId}`,
  'payment/[id]/advice': `/payment/${paymentId}/advice`,
  statements: '/statements',
  'statement/[id]': `/statement/${statementId}`,
  income: '/income',
  'song/[id]/index': `/song/${songId}`,
  'song/[id]/tags': `/song/${songId}/tags`,
  'song/[id]/certification/[certificationId]': `/song/${songId}/certification/${certificationId}`,
  'song/[id]/missing-play': `/song/${songId}/missing-play`,
  claims: '/claims',
  register: '/register',
  documents: '/documents',
  'document/[id]': `/document/${documentId}`,
});
