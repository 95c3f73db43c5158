import { partition, pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listSongs } from '@domain/calls/songs';
import { identifierKey } from '@domain/identifiers';
import { compareNames, foldText } from '@domain/text';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { SONG_FIELDS } from '../songs/song';
import { songMatcher } from './filter';
import type { RepertoireRow } from './row';
import { readRepertoire } from './snapshot';

const BYTES_PER_ENTRY = 2000;
/** Fewer digits than this are part of almost every ISWC. */
const PART_OF_ISWC = /^(T\d+|\d{3,})$/;

const isSettled = ({ status }: RepertoireRow) => Number(status === 'registered');

const toEntry = (row: RepertoireRow) => ({
  row,
  titles: foldText(`${row.title} ${row.altTitle ?? ''}`),
  iswc: identifierKey(row.iswc ?? ''),
  workCode: identifierKey(row.workCode),
});

function readEntries(context: MemberContext) {
  const { member } = context;
  return context.remember(`search/${member.id}/${member.repertoire.revision}`, async () => {
    const rows = (await readRepertoire(context, member)).filter(({ listed }) => listed);
    rows.sort((a, b) => isSettled(a) - isSettled(b) || compareNames(a.title, b.title));
    return { value: rows.map(toEntry), bytes: rows.length * BYTES_PER_ENTRY };
  });
}

function search(entries: ReturnType<typeof toEntry>[], q: string) {
  const text = foldText(q);
  const words = text.split(' ');
  const code = identifierKey(q).replace(/^$/, ' ');
  const mayBeIswc = PART_OF_ISWC.test(code);
  const found = entries.filter(
    ({ row, titles, iswc, workCode }) =>
      words.every((word) => titles.includes(word)) ||
      (mayBeIswc && iswc.includes(code)) ||
      workCode === code ||
      row.isrcs.includes(code),
  );
  return partition(found, ({ titles }) => titles.startsWith(text)).flat();
}

export async function songList(
  context: MemberContext,
  { q, status, cursor, ...filter }: Received<typeof listSongs>,
) {
  const matches = songMatcher(filter);
  const rows = search(await readEntries(context), q)
    .map(({ row }) => row)
    .filter((row) => (status.length === 0 || status.includes(row.status)) && matches(row));
  const { items, nextCursor } = pageFrom(rows, ({ songId }) => songId, cursor);
  return {
    items: items.map((row) => ({ id: row.songId, ...pick(row, [...SONG_FIELDS, 'tags']) })),
    nextCursor,
    total: rows.length,
  };
}
