import { memoize } from 'es-toolkit';
import { toRequest, type Received } from '@domain/calls/call';
import { getDossierDocument, type listSocietySongs, type SongDossier } from '@domain/calls/office/songs';
import { songSchema } from '@domain/calls/songs';
import type { Backend } from '../backend';
import { documentsOf } from '../documents/document';
import { describeDocument } from '../documents/list';
import { pageFrom } from '../http/cursor';
import { pageOfQuery } from '../http/queryPage';
import { findMember, readMember } from '../members/member';
import { readRepertoire } from '../repertoire/snapshot';
import { recordOf } from '../storage/documents';
import { describeSong } from './detail';
import { songCollection, type SongRecord } from './song';

// Songs as the back office sees them.

type Filter = Received<typeof listSocietySongs>;

export const dossierOf = async (backend: Backend, song: SongRecord): Promise<SongDossier> => ({
  ...describeSong(song),
  owner: (await readMember(backend, song.ownerId)).email,
  documents: documentsOf(song).map((document) => ({
    ...describeDocument(document),
    fileUrl: toRequest(getDossierDocument, { songId: song.id, id: document.documentId }).path,
    memberId: document.memberId,
    signer: document.name,
  })),
});

async function pageOfMember(backend: Backend, memberKey: string, { status, cursor }: Filter) {
  const songs = (await readRepertoire(backend, await findMember(backend, memberKey)))
    .filter((row) => row.listed && (!status || row.status === status))
    .map((row) => ({ ...row, id: row.songId }));
  return pageFrom(songs, ({ id }) => id, cursor);
}

async function pageOfSociety(backend: Backend, { status = 'under_review', cursor }: Filter) {
  const { docs, nextCursor } = await pageOfQuery(songCollection(backend).where('status', '==', status), {
    cursor,
  });
  return { items: docs.map(recordOf<SongRecord>), nextCursor };
}

export async function societySongs(backend: Backend, filter: Filter) {
  const page = await (filter.member
    ? pageOfMember(backend, filter.member, filter)
    : pageOfSociety(backend, filter));
  const ownerOf = memoize((memberId: string) => readMember(backend, memberId));
  const items = page.items.map(async (song) => ({
    ...songSchema.parse(song),
    owner: (await ownerOf(song.ownerId)).email,
  }));
  return { ...page, items: await Promise.all(items) };
}
