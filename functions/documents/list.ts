import { orderBy, pick } from 'es-toolkit';
import { toRequest, type Received } from '@domain/calls/call';
import { getDocumentFile, type listDocuments, type SongDocument } from '@domain/calls/documents';
import { DOCUMENT_TITLES } from '@domain/consent';
import { notFound } from '@domain/refusal';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { pageOfQuery } from '../http/queryPage';
import { recordOf } from '../storage/documents';
import { documentCollection, rankOf, type DocumentRecord } from './document';

export const describeDocument = (record: DocumentRecord): SongDocument => ({
  id: record.documentId,
  title: DOCUMENT_TITLES[record.kind][record.locale],
  fileUrl: toRequest(getDocumentFile, { id: record.documentId }).path,
  ...pick(record, ['songId', 'songTitle', 'kind', 'state', 'submittedBy', 'issuedAt']),
  ...pick(record, ['consent', 'signedAt', 'typedName', 'sha256']),
});

export async function ownDocument(context: MemberContext, documentId: string) {
  const snapshot = await context.readDocument(documentCollection(context, context.member.id).doc(documentId));
  if (!snapshot.exists) throw notFound('document');
  return recordOf<DocumentRecord>(snapshot);
}

async function pageOfSong(context: MemberContext, songId: string, cursor?: string) {
  const { docs } = await documentCollection(context, context.member.id).where('songId', '==', songId).get();
  const records = orderBy(docs.map(recordOf<DocumentRecord>), [rankOf], ['desc']);
  return pageFrom(records, rankOf, cursor);
}

async function pageOfAll(context: MemberContext, cursor?: string) {
  const { docs, nextCursor } = await pageOfQuery(documentCollection(context, context.member.id), {
    by: 'rank',
    direction: 'desc',
    // Signing moves a document down the list, where a reader who goes on would meet it twice.
    edition: String(context.member.waitingDocuments),
    cursor,
  });
  return { items: docs.map(recordOf<DocumentRecord>), nextCursor };
}

export async function documentList(
  context: MemberContext,
  { songId, cursor }: Received<typeof listDocuments>,
) {
  const { items, nextCursor } = await (songId
    ? pageOfSong(context, songId, cursor)
    : pageOfAll(context, cursor));
  return { items: items.map(describeDocument), nextCursor };
}
