import { difference } from 'es-toolkit';
import type { Backend } from '../backend';
import { pageOfQuery } from '../http/queryPage';
import { findMember, memberCollection, readMember, toMember, type Member } from '../members/member';
import { digestOf } from '../storage/digest';
import { recordOf, stored, type Writer } from '../storage/documents';
import { readLedger, type Ledger, type LedgerEntries } from './ledger';

// Ledgers can't be queried, so a small document for each reference says which members have it.

type EntryKind = keyof LedgerEntries;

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

interface Listing {
  member?: string;
  ref?: string;
  cursor?: string;
}

/** One member, those that have an entry under `ref`, or everyone. */
async function pageOfMembers(backend: Backend, kind: EntryKind, { member, ref, cursor }: Listing) {
  if (member && cursor === undefined)
    return { members: [await findMember(backend, member)], nextCursor: null };
  const query = ref
    ? backend.db.collection('references').where('key', '==', keyOf(kind, ref))
    : memberCollection(backend);
  const { docs, nextCursor } = await pageOfQuery(query, { cursor, edition: member });
  const members = docs.map(async (found) =>
    ref ? readMember(backend, recordOf<{ memberId: string }>(found).memberId) : toMember(found),
  );
  return { members: await Promise.all(members), nextCursor };
}

/** The statements or payments of a page of members, all of them or those under `ref`. */
export async function pageOfEntries<Kind extends EntryKind, Item>(
  backend: Backend,
  kind: Kind,
  listing: Listing,
  describe: (member: Member, ledger: Ledger, entry: LedgerEntries[Kind][number]) => Item,
) {
  const { members, nextCursor } = await pageOfMembers(backend, kind, listing);
  const items = members.map(async (member) => {
    const ledger = await readLedger(backend, member);
    return ledger[kind]
      .filter(({ ref }) => ref === (listing.ref ?? ref))
      .map((entry) => describe(member, ledger, entry));
  });
  return { items: (await Promise.all(items)).flat(), nextCursor };
}
