import { chunk, range, sumBy } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Backend } from '../backend';
import { intoCommits } from './commits';
import { recordOf, stored, type Writer } from './documents';

// A pack holds named, immutable items of any size, cut into chunks that fit a document. One that is written
// ahead of the transaction that starts to point at it expires unless that transaction keeps it.
// So a write that stops half-way shows nowhere, and `prune` needs no knowledge of what packs are for.

const HOUR_MS = 3_600_000;
const GRACE_MS = 24 * HOUR_MS;
/** Longer than any request, so that a pack cannot be pruned between being checked and being kept. */
const KEEPING_MARGIN_MS = HOUR_MS;
const CHUNK_BYTES = 900_000;
const COMMITS_AT_ONCE = 4;
/** Leaves most of a commit, in bytes and in writes, to the rest of the transaction. */
const HELD = { bytes: 1_000_000, bytesPerItem: 5000 };
const PACKS_PER_PRUNE = 200;
const DELETES_PER_COMMIT = 8;

export interface ItemAddress {
  packId: string;
  name: string;
}

export interface PackLabel {
  ownerId: string;
  /** What the pack is for, so that an id sent by a caller cannot stand for a pack of another kind. */
  purpose: string;
}

export interface Pack {
  label: PackLabel;
  items: Record<string, Uint8Array>;
}

interface PackHead extends PackLabel {
  expiresAt: Timestamp | null;
}

interface Chunk {
  bytes: Buffer;
  /** How many chunks its item has. */
  of: number;
}

const packDocument = ({ db }: Backend, packId: string) => db.collection('packs').doc(packId);

const chunkDocument = (backend: Backend, { packId, name }: ItemAddress, index: number) =>
  packDocument(backend, packId).collection('chunks').doc(`${name}.${index}`);

const endOfGrace = ({ now }: Backend) => new Date(now().getTime() + GRACE_MS);

function chunkWrites(backend: Backend, packId: string, { items }: Pack) {
  return Object.entries(items).flatMap(([name, whole]) => {
    const of = Math.max(1, Math.ceil(whole.length / CHUNK_BYTES));
    return range(of).map((index) => ({
      reference: chunkDocument(backend, { packId, name }, index),
      data: stored({ of, bytes: whole.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    }));
  });
}

/** For one change. Its small packs are then written by `keepPacks`, which saves a commit for each. */
export const holdingSmallPacks = (backend: Backend): Backend => ({ ...backend, heldPacks: new Map() });

const weightOf = ({ items }: Pack) => sumBy(Object.values(items), ({ length }) => length + HELD.bytesPerItem);

/** Writes a new pack and gives its id. */
export async function writePack(backend: Backend, label: PackLabel, items: Pack['items']) {
  const { db, heldPacks } = backend;
  const head = db.collection('packs').doc();
  const pack = { label, items };
  if (heldPacks && sumBy([pack, ...heldPacks.values()], weightOf) <= HELD.bytes) {
    heldPacks.set(head.id, pack);
    return head.id;
  }
  const commits = intoCommits(chunkWrites(backend, head.id, pack), ({ data }) => data.bytes.length);
  const [first = db.batch(), ...rest] = commits.map((commit) =>
    commit.reduce((batch, { reference, data }) => batch.set(reference, data), db.batch()),
  );
  // The head goes first, as a chunk without one would never be pruned.
  await first.set(head, stored({ ...label, expiresAt: endOfGrace(backend) })).commit();
  await pMap(rest, (batch) => batch.commit(), { concurrency: COMMITS_AT_ONCE });
  return head.id;
}

export async function readItem(backend: Backend, address: ItemAddress): Promise<Buffer> {
  const held = backend.heldPacks?.get(address.packId)?.items[address.name];
  if (held) return Buffer.from(held);
  const readChunk = async (index: number) =>
    recordOf<Chunk>(await backend.readDocument(chunkDocument(backend, address, index)));
  const first = await readChunk(0);
  const rest = await Promise.all(range(1, first.of).map(readChunk));
  return Buffer.concat([first, ...rest].map(({ bytes }) => bytes));
}

/** Whether a pack that a caller names has this label, is not in use yet and can still be kept. */
export async function isWaitingPack(backend: Backend, packId: string, label: PackLabel) {
  const snapshot = await backend.readDocument(packDocument(backend, packId));
  if (!snapshot.exists) return false;
  const { ownerId, purpose, expiresAt } = recordOf<PackHead>(snapshot);
  const hasTime = expiresAt !== null && expiresAt.toMillis() > backend.now().getTime() + KEEPING_MARGIN_MS;
  return ownerId === label.ownerId && purpose === label.purpose && hasTime;
}

export function keepPacks(backend: Backend, writer: Writer, packIds: readonly string[]) {
  for (const packId of packIds) {
    const held = backend.heldPacks?.get(packId);
    if (held) {
      writer.set(packDocument(backend, packId), stored({ ...held.label, expiresAt: null }));
      for (const { reference, data } of chunkWrites(backend, packId, held)) writer.set(reference, data);
    } else writer.update(packDocument(backend, packId), { expiresAt: null });
  }
}

/** Released packs stay for the grace period, so that a reader who has just found them can finish. */
export function releasePacks(backend: Backend, writer: Writer, packIds: readonly string[]) {
  for (const packId of packIds)
    writer.update(packDocument(backend, packId), { expiresAt: endOfGrace(backend) });
}

export async function pruneExpiredPacks({ db, now }: Backend) {
  const expired = await db.collection('packs').where('expiresAt', '<', now()).limit(PACKS_PER_PRUNE).get();
  await pMap(
    expired.docs,
    async ({ ref: head }) => {
      const chunks = await head.collection('chunks').select().get();
      // The head goes last, so that a prune that is stopped finds the pack again.
      for (const references of chunk([...chunks.docs.map(({ ref }) => ref), head], DELETES_PER_COMMIT)) {
        await references.reduce((batch, reference) => batch.delete(reference), db.batch()).commit();
      }
    },
    { concurrency: COMMITS_AT_ONCE },
  );
  return { removed: expired.size, more: expired.size === PACKS_PER_PRUNE };
}
