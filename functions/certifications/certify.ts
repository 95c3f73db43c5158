import { orderBy, without } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import type { Received } from '@domain/calls/call';
import {
  CERTIFICATION_BYTES,
  CERTIFICATION_MEGABYTES,
  type addCertification,
  type revokeCertification,
} from '@domain/calls/office/songs';
import { notFound, Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { pdfName, writePart } from '../files/file';
import type { OfficeContext } from '../http/callers';
import { auditOf } from '../songs/audit';
import { changeSong } from '../songs/change';
import { describeCertification } from '../songs/detail';
import { existingSong, readSong, type CertificationRecord, type SongRecord } from '../songs/song';
import { digestOf } from '../storage/digest';

const CERTIFICATIONS_PER_SONG = 50;

interface Award {
  type: string;
  issuedAt: string;
  pdf: Buffer;
}

/** Stores the PDF, which expires unless the song takes it up. The same award always gets the same id. */
export async function storeCertification(
  backend: Backend,
  { ownerId, title }: SongRecord,
  { type, issuedAt, pdf }: Award,
): Promise<CertificationRecord> {
  const partId = await writePart(backend, { ownerId, purpose: 'certification' }, pdf);
  const file = { fileName: pdfName(type, title), size: pdf.length, partIds: [partId] };
  return { id: digestOf(type, issuedAt, pdf), type, issuedAt, file };
}

/** The song with one more certification, the newest first. */
export function withCertification(song: SongRecord, certification: CertificationRecord): SongRecord {
  if (song.certifications.length >= CERTIFICATIONS_PER_SONG) {
    throw new Refusal('too_large', `A song can have at most ${CERTIFICATIONS_PER_SONG} certifications.`);
  }
  return {
    ...song,
    certifications: orderBy([certification, ...song.certifications], ['issuedAt'], ['desc']),
  };
}

export async function certify(
  context: OfficeContext,
  { songId, type, issuedAt, pdfBase64 }: Received<typeof addCertification>,
) {
  const pdf = Buffer.from(pdfBase64, 'base64');
  if (pdf.length > CERTIFICATION_BYTES)
    throw new Refusal('too_large', `The PDF may have at most ${CERTIFICATION_MEGABYTES} MB.`);
  if ((await fileTypeFromBuffer(pdf))?.ext !== 'pdf')
    throw new Refusal('unsupported_file', 'The file is not a PDF.');

  const found = existingSong(await readSong(context, songId));
  const certification = await storeCertification(context, found, { type, issuedAt, pdf });
  const { file, ...details } = certification;
  await changeSong(context, songId, async (standing) => {
    const song = existingSong(standing);
    if (song.status !== 'registered')
      throw new Refusal('conflict', `"${song.title}" is ${song.status}, not registered.`);
    if (song.certifications.some(({ id }) => id === details.id)) return { song };
    return {
      song: withCertification(song, certification),
      alongside: [await auditOf(context, 'certification add', song, details)],
    };
  });
  return describeCertification(songId, details);
}

function certificationOf(song: SongRecord | null, certificationId: string) {
  const certification = existingSong(song).certifications.find(({ id }) => id === certificationId);
  if (!certification) throw notFound('certification');
  return certification;
}

export async function revoke(context: OfficeContext, { songId, id }: Received<typeof revokeCertification>) {
  const { file, ...details } = certificationOf(await readSong(context, songId), id);
  await changeSong(context, songId, async (standing) => {
    const song = existingSong(standing);
    return {
      song: { ...song, certifications: without(song.certifications, certificationOf(song, id)) },
      alongside: [await auditOf(context, 'certification revoke', song, details)],
    };
  });
  return describeCertification(songId, details);
}
