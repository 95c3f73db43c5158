import { pMapIterable } from 'p-map';
import { contentTypeOf } from '@domain/attachments';
import type { FileAnswer } from '@domain/calls/call';
import type { StoredFile } from '@domain/calls/files';
import { notFound } from '@domain/refusal';
import type { Backend } from '../backend';
import { readItem, writePack, type PackLabel } from '../storage/packs';

// Each part of a file is a pack of its own, and so expires unless a song keeps it.

/** So that serving a file takes little more memory than its size. */
const PARTS_AT_ONCE = 8;

export const writePart = (backend: Backend, label: PackLabel, part: Uint8Array) =>
  writePack(backend, label, { part });

export async function serveFile(backend: Backend, file: StoredFile | null | undefined): Promise<FileAnswer> {
  if (!file) throw notFound('file');
  const readPart = (packId: string) => readItem(backend, { packId, name: 'part' });
  const bytes = Buffer.alloc(file.size);
  let filled = 0;
  for await (const part of pMapIterable(file.partIds, readPart, { concurrency: PARTS_AT_ONCE }))
    filled += part.copy(bytes, filled);
  return { fileName: file.fileName, contentType: contentTypeOf(file.fileName), bytes };
}

/** A name for a song's PDF that any file system takes. */
export const pdfName = (kind: string, songTitle: string) =>
  `${/^.{0,60}/u.exec(`${kind} - ${songTitle}`.replace(/[\\/:*?"<>|]/g, '_'))?.[0]}.pdf`;
