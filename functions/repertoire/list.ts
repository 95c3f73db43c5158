import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listSongs } from '@domain/calls/songs';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { SONG_FIELDS } from '../songs/song';
import { songMatcher } from './filter';
import { findSongs } from './search';
import { readRepertoire, readSearchIndex } from './snapshot';

export async function songList(
  context: MemberContext,
  { q, status, cursor, ...filter }: Received<typeof listSongs>,
) {
  const [rows, index] = await Promise.all([
    readRepertoire(context, context.member),
    readSearchIndex(context, context.member),
  ]);
  const matches = songMatcher(filter);
  const found = findSongs(index, q)
    .flatMap((number) => rows[number] ?? [])
    .filter((row) => (status.length === 0 || status.includes(row.status)) && matches(row));
  const { items, nextCursor } = pageFrom(found, ({ songId }) => songId, cursor);
  return {
    items: items.map((row) => ({ id: row.songId, ...pick(row, [...SONG_FIELDS, 'tags']) })),
    nextCursor,
    total: found.length,
  };
}
