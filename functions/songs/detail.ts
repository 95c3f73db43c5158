import { pick } from 'es-toolkit';
import { toRequest } from '@domain/calls/call';
import { getCertificationFile } from '@domain/calls/files';
import type { Certification, SharedSong, SongDetail } from '@domain/calls/songs';
import { toPercent } from '@domain/shares';
import { isEditable } from '@domain/songStatus';
import { tagsOfKind } from '@domain/tags';
import type { MemberContext } from '../http/callers';
import { rowCollection, type RepertoireRow } from '../repertoire/row';
import { recordOf } from '../storage/documents';
import { toLedgerQuery } from '../usages/filter';
import { usageTotals } from '../usages/totals';
import {
  readSong,
  SONG_FIELDS,
  unsignedOf,
  visibleSong,
  type CertificationRecord,
  type SongRecord,
} from './song';
import { othersYetToSign, setbackOf, wasJustReminded } from './timeline';

const BYTES_PER_AMOUNT = 100;

export const describeCertification = (
  songId: string,
  { id, type, issuedAt }: Omit<CertificationRecord, 'file'>,
): Certification => ({
  id,
  songId,
  type,
  issuedAt,
  documentUrl: toRequest(getCertificationFile, { songId, id }).path,
});

export function describeSong(song: SongRecord): SharedSong {
  const [year] = tagsOfKind(song.firstTags, 'year');
  return {
    ...pick(song, ['id', ...SONG_FIELDS, 'isrcs', 'attachment', 'timeline']),
    album: tagsOfKind(song.firstTags, 'album')[0]?.value ?? null,
    releaseYear: year ? Number(year.value) : null,
    shares: song.shares.map(({ memberId, hundredths, ...share }) => ({
      ...share,
      isMember: memberId !== null,
      percent: toPercent(hundredths),
    })),
    certifications: song.certifications.map((certification) => describeCertification(song.id, certification)),
    yetToSign: unsignedOf(song).map(({ partyId, name }) => ({ partyId, name })),
    setback: setbackOf(song),
  };
}

const earningsOf = (context: MemberContext, { number }: RepertoireRow) =>
  context.remember(`earnings/${context.member.ledgerId}/${number}`, async () => {
    // The row has the song's number, so the repertoire need not be read to find it.
    const songs = new Uint8Array(number + 1).fill(1, number);
    const totals = await usageTotals(context, { ...(await toLedgerQuery(context, {})), songs });
    const value = totals.map(({ currency, amountCents }) => ({ currency, amountCents }));
    return { value, bytes: value.length * BYTES_PER_AMOUNT };
  });

/** A song with this member's side of it. */
export async function songDetail(context: MemberContext, { id }: { id: string }): Promise<SongDetail> {
  const { member } = context;
  const [standing, snapshot] = await Promise.all([
    readSong(context, id),
    context.readDocument(rowCollection(context, member.id).doc(id)),
  ]);
  const song = visibleSong(standing, member);
  const row = snapshot.exists ? recordOf<RepertoireRow>(snapshot) : null;
  const isOwner = song.ownerId === member.id;
  return {
    ...describeSong(song),
    tags: row?.tags ?? [],
    earnings: row ? await earningsOf(context, row) : [],
    waitingDocumentId: unsignedOf(song).find(({ memberId }) => memberId === member.id)?.documentId ?? null,
    can: {
      edit: isOwner && isEditable(song.status),
      withdraw: isOwner && song.status === 'pending_signatures',
      remind: isOwner && othersYetToSign(song).length > 0 && !wasJustReminded(context, song),
      tag: row?.listed ?? false,
    },
  };
}
