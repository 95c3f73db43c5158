import { partition, pick } from 'es-toolkit';
import type { ListedSong } from '@domain/calls/songs';
import { identifierKey } from '@domain/identifiers';
import type { SongStatus } from '@domain/songStatus';
import { compareNames, foldText } from '@domain/text';
import { SONG_FIELDS } from '../songs/song';
import type { RepertoireRow } from './row';

/** Fewer digits than this are part of almost every ISWC. */
const PART_OF_ISWC = /^(T\d+|\d{3,})$/;

/** `listing` is the song's JSON, left as bytes since a call needs only a page of them. */
type Entry = [
  number: number,
  status: SongStatus,
  listing: Buffer,
  titles: string,
  iswc: string,
  codes: string[],
];

const isSettled = ({ status }: RepertoireRow) => Number(status === 'registered');

/** The listed songs in the order of the list, each as a search compares it. */
export const searchIndexOf = (rows: readonly RepertoireRow[]) =>
  rows
    .filter(({ listed }) => listed)
    .sort((a, b) => isSettled(a) - isSettled(b) || compareNames(a.title, b.title))
    .map((row): Entry => [
      row.number,
      row.status,
      Buffer.from(
        JSON.stringify({ id: row.songId, ...pick(row, [...SONG_FIELDS, 'tags']) } satisfies ListedSong),
      ),
      foldText(`${row.title} ${row.altTitle ?? ''}`),
      identifierKey(row.iswc ?? ''),
      [identifierKey(row.workCode), ...row.isrcs],
    ]);

/** The songs with every word in their titles, with this in their ISWC, or with this very code. */
export function findSongs(index: readonly Entry[], q: string) {
  const text = foldText(q);
  const words = text.split(' ');
  const code = identifierKey(q);
  const mayBeIswc = PART_OF_ISWC.test(code);
  const found = index.filter(
    ([, , , titles, iswc, codes]) =>
      words.every((word) => titles.includes(word)) ||
      (mayBeIswc && iswc.includes(code)) ||
      codes.includes(code),
  );
  return partition(found, ([, , , titles]) => titles.startsWith(text)).flat();
}
