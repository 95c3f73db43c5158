import { randomUUID } from 'node:crypto';
import { shiftMonth, yearOf } from '@domain/calendar';
import type { Sent } from '@domain/calls/call';
import { declineDocument, signDocument } from '@domain/calls/documents';
import { uploadPart } from '@domain/calls/files';
import { addCertification, approveSong, rejectSong } from '@domain/calls/office/songs';
import { submitSong } from '@domain/calls/registration';
import { getSong } from '@domain/calls/songs';
import type { ShareRole } from '@domain/shares';
import { facts, paragraph } from '../../functions/pdf/blocks';
import { renderPdf } from '../../functions/pdf/render';
import { localOffice, type LocalMember } from '../backend/memberClient';
import type { SampleSociety } from './society';

const LYRICS = 'The harbour keeps its winter hours,\nthe boats lie dreaming on their sides.\n';

const AWARDS = [
  { rank: 0, type: 'Platinum', units: '100,000', monthsAgo: 4 },
  { rank: 0, type: 'Gold', units: '50,000', monthsAgo: 19 },
  { rank: 1, type: 'Gold', units: '50,000', monthsAgo: 11 },
];

const share = ({ partyId }: LocalMember, role: ShareRole, percent: number) => ({ partyId, role, percent });

const waitingId = async (member: LocalMember, id: string) =>
  (await member.send(getSong, { id })).waitingDocumentId ?? '';

/** Submits a song, has these members sign, and gives its id. */
async function submit(
  owner: LocalMember,
  title: string,
  details: Partial<Sent<typeof submitSong>>,
  signers: LocalMember[],
) {
  const usual = {
    id: randomUUID(),
    durationSec: 190 + title.length * 3,
    language: 'en',
    genre: 'Folk',
    shares: [],
  };
  const { id } = await owner.send(submitSong, { ...usual, title, ...details, typedName: owner.name });
  for (const signer of signers)
    await signer.send(signDocument, { id: await waitingId(signer, id), typedName: signer.name });
  return id;
}

async function withLyrics(owner: LocalMember) {
  const [id, bytes] = [randomUUID(), Buffer.from(LYRICS)];
  const { partId } = await owner.send(uploadPart, {
    songId: id,
    extension: 'txt',
    size: bytes.length,
    index: 0,
    bytes,
  });
  return { id, attachment: { fileName: 'Lyrics.txt', size: bytes.length, partIds: [partId] } };
}

async function addSongInEachStatus({ today, writer, cowriter, publisher }: SampleSociety) {
  const release = { album: 'Winter Hours', releaseYear: yearOf(today) };
  const duo = {
    ...release,
    shares: [share(writer, 'author', 100), share(writer, 'composer', 50), share(cowriter, 'composer', 50)],
  };
  const published = { ...duo, shares: [...duo.shares, share(publisher, 'publisher', 100)] };
  const guest = { party: { name: 'Teo Marchetti' }, role: 'composer', percent: 100 } as const;

  const registered = await submit(writer, 'Lantern Season', published, [writer, cowriter, publisher]);
  await localOffice.send(approveSong, { id: registered, iswc: 'T-900.000.001-1' });

  const rejected = await submit(
    writer,
    'Borrowed Melody',
    { shares: [share(writer, 'author', 100), guest] },
    [writer],
  );
  const reason = 'The chorus quotes a protected work. Add its composer, or send us their permission.';
  await localOffice.send(rejectSong, { id: rejected, reason });

  const declined = await submit(writer, 'Half of Everything', duo, []);
  await cowriter.send(declineDocument, {
    id: await waitingId(cowriter, declined),
    reason: 'I wrote the second verse, so please add me as an author too.',
  });

  await submit(writer, 'North of the Orchard', duo, [writer, cowriter]);
  await submit(writer, 'Winter Hours', { ...duo, ...(await withLyrics(writer)) }, [writer]);
  await submit(cowriter, 'Midsummer Static', { shares: duo.shares, genre: 'Electronic' }, [cowriter]);
}

async function addAwards({ today, writer }: SampleSociety) {
  for (const { rank, type, units, monthsAgo } of AWARDS) {
    const { id: songId, title, iswc } = writer.songs[rank]!;
    const issuedAt = `${shiftMonth(today, -monthsAgo)}-12`;
    const blocks = [
      paragraph(`Recordings of this work have passed ${units} units in sales and streams.`),
      facts([
        ['Writer', writer.name],
        ['ISWC', iswc],
        ['Issued', issuedAt],
      ]),
    ];
    const pdf = await renderPdf({
      title: `${type} certification`,
      subtitle: title,
      locale: 'en',
      createdAt: new Date(issuedAt),
      blocks,
    });
    await localOffice.send(addCertification, { songId, type, issuedAt, pdfBase64: pdf.toString('base64') });
  }
}

export async function addSampleRegistrations(society: SampleSociety) {
  await addSongInEachStatus(society);
  await addAwards(society);
}
