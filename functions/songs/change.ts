import { difference, groupBy, isEqual, union, xor } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { followFirstTags } from '@domain/tags';
import type { Backend } from '../backend';
import { writeDocuments } from '../documents/document';
import { changeRepertoires, type OpenRows } from '../repertoire/change';
import { stored, type Writer } from '../storage/documents';
import { keepPacks, releasePacks } from '../storage/packs';
import { factsOf, holdersOf, songCollection, toSong, type SongRecord } from './song';

/** A song as it stands. Null where there is none. */
type Standing = SongRecord | null;

interface Revision {
  id: string;
  before: Standing;
  after: Standing;
}

/** Writes that must happen if and only if the songs change: mail and the audit record. */
export type Alongside = (writer: Writer) => void;

function membersAffected({ before, after }: Revision) {
  const inRows = (song: Standing) => song && [factsOf(song), song.firstTags];
  return (isEqual(inRows(before), inRows(after)) ? xor : union)(holdersOf(before), holdersOf(after));
}

function writeRow(rows: OpenRows, { id, before, after }: Revision) {
  const isHeld = (song: Standing): song is SongRecord => holdersOf(song).includes(rows.member.id);
  // A song takes its first tags along when it leaves, so that one that comes back brings its present ones.
  const firstTagsOf = (song: Standing) => (isHeld(song) ? song.firstTags : []);
  const row = rows.get(id);
  const tags = followFirstTags(row?.tags ?? [], firstTagsOf(before), firstTagsOf(after));
  if (isHeld(after)) rows.put(id, { ...factsOf(after), tags, listed: true });
  else if (row) rows.put(id, { ...row, tags, listed: false });
}

const filePacksOf = (song: Standing) => [
  ...(song?.attachment?.partIds ?? []),
  ...(song?.certifications.flatMap(({ file }) => file.partIds) ?? []),
];

function writeSong(backend: Backend, writer: Writer, { id, before, after }: Revision) {
  const reference = songCollection(backend).doc(id);
  if (after) writer.set(reference, stored(after));
  else writer.delete(reference);
  writeDocuments(backend, writer, before, after);
  keepPacks(backend, writer, difference(filePacksOf(after), filePacksOf(before)));
  releasePacks(backend, writer, difference(filePacksOf(before), filePacksOf(after)));
}

/**
 * The only way that songs change. `decide` gets them as they stand and refuses, or gives them back as they are
 * to be. Members' rows, their documents and the songs' files follow in the same transaction.
 */
export function changeSongs<After extends Standing>(
  backend: Backend,
  songIds: readonly string[],
  decide: (songs: Standing[], transaction: Transaction) => Decided<{ songs: After[] }>,
  options?: { moreFollows: boolean },
): Promise<After[]> {
  return changeRepertoires(
    backend,
    async (transaction, openRows) => {
      const standing = (
        await transaction.getAll(...songIds.map((id) => songCollection(backend).doc(id)))
      ).map(toSong);
      const { songs, alongside = [] } = await decide(standing, transaction);
      const revisions = songIds
        .map((id, index): Revision => ({ id, before: standing[index] ?? null, after: songs[index] ?? null }))
        .filter(({ before, after }) => before !== after);

      const sides = revisions.flatMap((revision) =>
        membersAffected(revision).map((memberId) => ({ ...revision, memberId })),
      );
      const opened = await Promise.all(
        Object.entries(groupBy(sides, ({ memberId }) => memberId)).map(async ([memberId, own]) => ({
          own,
          rows: await openRows(
            memberId,
            own.map(({ id }) => id),
          ),
        })),
      );
      for (const { own, rows } of opened) own.forEach((revision) => writeRow(rows, revision));
      for (const revision of revisions) writeSong(backend, transaction, revision);
      if (revisions.length > 0) alongside.forEach((write) => write(transaction));
      return songs;
    },
    options,
  );
}

export type Decided<Outcome> =
  (Outcome & { alongside?: Alongside[] }) | Promise<Outcome & { alongside?: Alongside[] }>;

export async function changeSong<After extends Standing>(
  backend: Backend,
  songId: string,
  decide: (song: Standing, transaction: Transaction) => Decided<{ song: After }>,
): Promise<After> {
  const [changed] = await changeSongs(backend, [songId], async ([standing = null], transaction) => {
    const { song, alongside } = await decide(standing, transaction);
    return { songs: [song], alongside };
  });
  return changed as After;
}
