import { isDeepStrictEqual } from 'node:util';
import type { Backend } from '../backend';
import type { MemberContext } from '../http/callers';
import { memberDocument, readMember, toMember, type Member } from '../members/member';
import { recordOf } from '../storage/documents';
import { holdingSmallPacks, keepPacks, releasePacks } from '../storage/packs';
import { transact } from '../storage/transactions';
import { readValue, writeValues } from '../storage/values';
import { commonTags, facetIndexOf } from './facets';
import { rowCollection, type RepertoireRow } from './row';
import { searchIndexOf } from './search';

// A snapshot is all of a member's rows in one pack. The rows are the truth; it can always be rebuilt.

const INDEX_BYTES_PER_ROW = 2000;

/** What is derived from the rows, so that a call reads only the little that it needs. */
function indexesOf(rows: RepertoireRow[]) {
  const facets = facetIndexOf(rows);
  const [songIds, titles] = [rows.map(({ songId }) => songId), rows.map(({ title }) => title)];
  return { facets, search: searchIndexOf(rows), labels: { songIds, titles, commonTags: commonTags(facets) } };
}

type Indexes = ReturnType<typeof indexesOf>;

/** Ids and titles by song number. */
export type SongLabels = Indexes['labels'];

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

/** Reads an index from the snapshot, or works it out where the snapshot is behind the rows. */
export async function readIndex<Name extends keyof Indexes>(context: MemberContext, name: Name) {
  const { snapshot, revision } = context.member.repertoire;
  if (snapshot?.revision === revision) return readValue<Indexes[Name]>(context, { ...snapshot, name });
  const indexes = await context.remember(`indexes/${context.member.id}/${revision}`, async () => {
    const rows = await readRepertoire(context, context.member);
    return { value: indexesOf(rows), bytes: rows.length * INDEX_BYTES_PER_ROW };
  });
  return indexes[name];
}

export async function refreshSnapshot(backend: Backend, memberId: string) {
  const member = await readMember(backend, memberId);
  const { revision } = member.repertoire;
  if (member.repertoire.snapshot?.revision === revision) return;

  const rows = await readRepertoire(backend, member);
  const label = { ownerId: memberId, purpose: 'repertoire' };
  const packing = holdingSmallPacks(backend);
  const packId = await writeValues(packing, label, { rows, ...indexesOf(rows) });
  await transact(backend, async (transaction) => {
    const reference = memberDocument(backend, memberId);
    const { snapshot } = toMember(await transaction.get(reference)).repertoire;
    if (snapshot && snapshot.revision >= revision) return;
    transaction.update(reference, { 'repertoire.snapshot': { packId, revision } });
    keepPacks(packing, transaction, [packId]);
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
  if (rows.length < served.length) differences.push('The repertoire has lost rows.');
  for (const [name, expected] of Object.entries(indexesOf(served))) {
    const index = await readIndex({ ...backend, member }, name as keyof Indexes);
    if (!isDeepStrictEqual(index, expected))
      differences.push(`The repertoire's ${name} index does not agree with its rows.`);
  }
  return differences;
}
