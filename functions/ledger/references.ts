import { difference } from 'es-toolkit';
import { idSchema } from '@domain/calls/fields';
import { PAGE_SIZE } from '@domain/limits';
import type { Backend } from '../backend';
import { readCursor, writeCursor } from '../http/cursor';
import { findMember, memberCollection, memberDocument, toMember } from '../members/member';
import { digestOf } from '../storage/digest';
import { recordOf, stored, type Writer } from '../storage/documents';
import { readLedger, type LedgerEntries } from './ledger';

// Ledgers can't be queried, so a small document for each reference says which members have it.

type EntryKind = keyof LedgerEntries;

/** Ids only ever sort one way, so a place among them never goes stale. */
const EDITION = 'members';

const keyOf = (kind: EntryKind, ref: string) => `${kind}:${ref}`;

const keysOf = (entries: LedgerEntries) =>
  (['statements', 'payments'] as const).flatMap((kind) => entries[kind].map(({ ref }) => keyOf(kind, ref)));

const referenceDocument = ({ db }: Backend, memberId: string, key: string) =>
  db.collection('references').doc(digestOf(memberId, key));

export async function missingReferences(backend: Backend, memberId: string, entries: LedgerEntries) {
  const keys = keysOf(entries);
  const found = await Promise.all(
    keys.map((key) => backend.readDocument(referenceDocument(backend, memberId, key))),
  );
  return keys.filter((_, index) => !found[index]?.exists);
}

export function updateReferences(
  backend: Backend,
  writer: Writer,
  { memberId, before, after }: { memberId: string; before: LedgerEntries; after: LedgerEntries },
) {
  const document = (key: string) => referenceDocument(backend, memberId, key);
  const [had, has] = [keysOf(before), keysOf(after)];
  for (const key of difference(has, had)) writer.set(document(key), stored({ key, memberId }));
  for (const key of difference(had, has)) writer.delete(document(key));
}

async function pageOfMembers(backend: Backend, key: string | undefined, lastId: string | undefined) {
  const matching = key
    ? backend.db.collection('references').where('key', '==', key)
    : memberCollection(backend);
  const ordered = matching.orderBy('__name__').limit(PAGE_SIZE);
  const { docs } = await (lastId ? ordered.startAfter(lastId) : ordered).get();
  const snapshots = docs.map(async (found) =>
    key
      ? backend.readDocument(memberDocument(backend, recordOf<{ memberId: string }>(found).memberId))
      : found,
  );
  const last = docs[PAGE_SIZE - 1];
  return {
    members: (await Promise.all(snapshots)).map(toMember),
    nextCursor: last ? writeCursor(EDITION, last.id) : null,
  };
}

/** A page of ledgers: one member's, those that have an entry under `ref`, or everyone's. */
export async function pageOfLedgers(
  backend: Backend,
  kind: EntryKind,
  { member: memberKey, ref, cursor }: { member?: string; ref?: string; cursor?: string },
) {
  const lastId = cursor && readCursor(cursor, EDITION, idSchema);
  const { members, nextCursor } = memberKey
    ? { members: [await findMember(backend, memberKey)], nextCursor: null }
    : await pageOfMembers(backend, ref && keyOf(kind, ref), lastId);
  const ledgers = members.map(async (member) => ({ member, ledger: await readLedger(backend, member) }));
  return { ledgers: await Promise.all(ledgers), nextCursor };
}
