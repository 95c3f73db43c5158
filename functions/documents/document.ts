import { differenceBy, differenceWith, isEqual, xor } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { SongDocument } from '@domain/calls/documents';
import type { Services } from '../backend';
import { memberDocument } from '../members/member';
import { unsignedOf, type Signing, type SongRecord } from '../songs/song';
import { stored, type Writer } from '../storage/documents';

/** A member's copy of one of a song's signings. It outlives the submission, and keeps the evidence. */
export type DocumentRecord = Signing &
  Pick<SongDocument, 'songId' | 'songTitle' | 'state' | 'submittedBy' | 'issuedAt'>;

export const documentCollection = (services: Services, memberId: string) =>
  memberDocument(services, memberId).collection('documents');

export function documentsOf(song: SongRecord | null): DocumentRecord[] {
  if (!song?.submission) return [];
  const { signings, submittedBy, issuedAt } = song.submission;
  const onceSigned = unsignedOf(song).length > 0 ? 'signed' : 'complete';
  return signings.map((signing) => ({
    ...signing,
    songId: song.id,
    songTitle: song.title,
    state: signing.signedAt ? onceSigned : 'awaiting_user',
    submittedBy,
    issuedAt,
  }));
}

/** In descending order: those that wait, then the newest. As one field, it needs no composite index. */
export const rankOf = ({ state, issuedAt, documentId }: DocumentRecord) =>
  `${Number(state === 'awaiting_user')} ${issuedAt} ${documentId}`;

/** A song has at most one waiting document for a member, as its declaration is issued signed. */
const awaitedMembers = (records: DocumentRecord[]) =>
  records.flatMap(({ state, memberId }) => (state === 'awaiting_user' ? memberId : []));

/** Brings members' documents into line with a song. Those of a submission that has ended become void. */
export function writeDocuments(
  services: Services,
  writer: Writer,
  before: SongRecord | null,
  after: SongRecord | null,
) {
  const [had, has] = [documentsOf(before), documentsOf(after)];
  const voided = differenceBy(had, has, ({ documentId }) => documentId).map((record): DocumentRecord => ({
    ...record,
    state: 'void',
  }));
  for (const record of [...voided, ...differenceWith(has, had, isEqual)]) {
    const reference = documentCollection(services, record.memberId).doc(record.documentId);
    writer.set(reference, stored({ ...record, rank: rankOf(record) }));
  }
  const awaited = awaitedMembers(has);
  for (const memberId of xor(awaitedMembers(had), awaited)) {
    const waitingDocuments = FieldValue.increment(awaited.includes(memberId) ? 1 : -1);
    writer.update(memberDocument(services, memberId), { waitingDocuments });
  }
}
