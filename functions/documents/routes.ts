import { getDocument, getDocumentFile, listDocuments } from '@domain/calls/documents';
import { getDossierDocument } from '@domain/calls/office/songs';
import { notFound } from '@domain/refusal';
import type { MemberContext, OfficeContext } from '../http/callers';
import { route } from '../http/route';
import { readSong } from '../songs/song';
import { documentsOf } from './document';
import { documentFile } from './issue';
import { describeDocument, documentList, ownDocument } from './list';

export const documentRoutes = [
  route(listDocuments, documentList),
  route(getDocument, async (context: MemberContext, { id }) =>
    describeDocument(await ownDocument(context, id)),
  ),
  route(getDocumentFile, async (context: MemberContext, { id, edition }) =>
    documentFile(context, await ownDocument(context, id), edition),
  ),
];

export const documentOfficeRoutes = [
  route(getDossierDocument, async (context: OfficeContext, { songId, id, edition }) => {
    const document = documentsOf(await readSong(context, songId)).find(({ documentId }) => documentId === id);
    if (!document) throw notFound('document');
    return documentFile(context, document, edition);
  }),
];
