import { isDeepStrictEqual } from 'node:util';
import type { Tag } from '@domain/tags';
import type { Backend } from '../backend';
import { memberDocument, readMember, toMember, type Member } from '../members/member';
import { recordOf } from '../storage/documents';
import { keepPacks, releasePacks } from '../storage/packs';
import { readValue, writeValues } from '../storage/values';
import { commonTags } from './filter';
import { rowCollection, type RepertoireRow } from './row';
import { searchIndexOf } from './search';

// A snapshot is all of a member's rows in one pack. The rows are the truth; it can always be rebuilt.

/** The little that most reports need of a repertoire, by song number. */
export interface SongLabels {
  songIds: string[];
  titles: string[];
  commonTags: Tag[];
}

const labelsOf = (rows: RepertoireRow[]): SongLabels => ({
  songIds: rows.map(({ songId }) => songId),
  titles: rows.map(({ title }) => title),
  commonTags: commonTags(rows),
});

async function rowsChangedAfter(backend: Backend, memberId: string, revision: number) {
  const { docs } = await rowCollection(backend, memberId).where('revision', '>', revision).get();
  return docs.map((snapshot) => recordOf<RepertoireRow>(snapshot));
}

/** Every row, unlisted ones too, each at the index of its number. */
export async function readRepertoire(backend: Backend, { id, repertoire }: Member): Promise<RepertoireRow[]> {
  const { snapshot, revision } = repertoire;
  const packed = snapshot ? await readValue<RepertoireRow[]>(backend, { ...snapshot, name: 'rows' }) : [];
  const packedRevision = snapshot?.revision ?? 0;
  if (packedRevision === revision) return packed;

  const rows = [...packed];
  for (const row of await rowsChangedAfter(backend, id, packedRevision)) rows[row.number] = row;
  return rows;
}

/** Reads what a snapshot derives from the rows, or works it out where the snapshot is behind them. */
const derivedReader =
  <Value>(name: string, derive: (rows: RepertoireRow[]) => Value) =>
  async (backend: Backend, member: Member): Promise<Value> => {
    const { snapshot, revision } = member.repertoire;
    return snapshot?.revision === revision
      ? readValue(backend, { ...snapshot, name })
      : derive(await readRepertoire(backend, member));
  };

export const readSongLabels = derivedReader('labels', labelsOf);

export const readSearchIndex = derivedReader('search', searchIndexOf);

export async function refreshSnapshot(backend: Backend, memberId: string) {
  const member = await readMember(backend, memberId);
  const { revision } = member.repertoire;
  if (member.repertoire.snapshot?.revision === revision) return;

  const rows = await readRepertoire(backend, member);
  const label = { ownerId: memberId, purpose: 'repertoire' };
  const packId = await writeValues(backend, label, {
    rows,
    labels: labelsOf(rows),
    search: searchIndexOf(rows),
  });
  await backend.db.runTransaction(async (transaction) => {
    const reference = memberDocument(backend, memberId);
    const { snapshot } = toMember(await transaction.get(reference)).repertoire;
    if (snapshot && snapshot.revision >= revision) return;
    transaction.update(reference, { 'repertoire.snapshot': { packId, revision } });
    keepPacks(backend, transaction, [packId]);
    releasePacks(backend, transaction, snapshot ? [snapshot.packId] : []);
  });
}

export async function repertoireDifferences(backend: Backend, member: Member): Promise<string[]> {
  const served = await readRepertoire(backend, member);
  const rows = await rowsChangedAfter(backend, member.id, 0);
  const differences = rows
    .filter(
      (row) => row.revision <= member.repertoire.revision && !isDeepStrictEqual(row, served[row.number]),
    )
    .map((row) => `Song ${row.songId}: the repertoire's snapshot differs from its row.`);
  return rows.length < served.length ? ['The repertoire has lost rows.', ...differences] : differences;
}
