import { isEqual, pickBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import pMap from 'p-map';
import { requireRoom } from '@domain/repertoireRoom';
import type { Backend } from '../backend';
import { memberDocument, toMember, type Member, type RepertoireHead } from '../members/member';
import { recordOf, stored } from '../storage/documents';
import { transact } from '../storage/transactions';
import { rowCollection, type RepertoireRow, type SongFacts } from './row';
import { bytesOfRow, sizeOfRepertoire } from './size';
import { refreshSnapshot } from './snapshot';

const SNAPSHOTS_AT_ONCE = 8;

/** Some of a member's rows, read in a transaction. */
export interface OpenRows {
  member: Member;
  get: (songId: string) => RepertoireRow | undefined;
  /** Adds or changes a row that was opened. A new row is listed and has no tags unless `fields` says so. */
  put: (songId: string, fields: SongFacts & Partial<Pick<RepertoireRow, 'listed' | 'tags'>>) => void;
}

/** Reads a member, once, and these rows. Like any read, it must come before the transaction's writes. */
type RowOpener = (memberId: string, songIds: readonly string[]) => Promise<OpenRows>;

function rowOpener(
  backend: Backend,
  transaction: Transaction,
  heads: Map<string, RepertoireHead>,
): RowOpener {
  return async (memberId, songIds) => {
    const collection = rowCollection(backend, memberId);
    const references = songIds.map((songId) => collection.doc(songId));
    const [memberSnapshot, ...snapshots] = await transaction.getAll(
      memberDocument(backend, memberId),
      ...references,
    );
    const member = toMember(memberSnapshot!);
    const rows = new Map(
      snapshots
        .filter(({ exists }) => exists)
        .map((snapshot) => [snapshot.id, recordOf<RepertoireRow>(snapshot)]),
    );

    const held = await sizeOfRepertoire(backend, member);
    const added = { songs: 0, bytes: 0 };
    const head = { ...member.repertoire, revision: member.repertoire.revision + 1 };

    const put: OpenRows['put'] = (songId, fields) => {
      const before = rows.get(songId);
      if (before && isEqual(before, { ...before, ...fields })) return;
      const number = before?.number ?? head.rows++;
      const row = { listed: true, tags: [], ...before, ...fields, songId, number, revision: head.revision };
      added.songs += Number(row.listed) - Number(before?.listed ?? false);
      added.bytes += bytesOfRow(row) - bytesOfRow(before);
      requireRoom(member.partyName, held, added);
      heads.set(memberId, { ...head, listed: held.songs + added.songs, bytes: held.bytes + added.bytes });
      rows.set(songId, row);
      // Only what changed is sent, so that hundreds of rows with many parties still fit one commit.
      const changed = pickBy(row, (value, field) => !isEqual(value, before?.[field]));
      if (before) transaction.update(collection.doc(songId), changed);
      else transaction.set(collection.doc(songId), stored(row));
    };
    return { member, get: (songId) => rows.get(songId), put };
  };
}

/** Runs a transaction that may change members' rows. It is the only way that a row is written. */
export async function changeRepertoires<Outcome>(
  backend: Backend,
  change: (transaction: Transaction, openRows: RowOpener) => Promise<Outcome>,
  /** Set where another change follows at once, which will pack the snapshot for both. */
  { moreFollows = false } = {},
): Promise<Outcome> {
  const heads = new Map<string, RepertoireHead>();
  const outcome = await transact(backend, async (transaction) => {
    heads.clear();
    const result = await change(transaction, rowOpener(backend, transaction, heads));
    for (const [memberId, repertoire] of heads)
      transaction.update(memberDocument(backend, memberId), { repertoire });
    return result;
  });
  if (moreFollows) return outcome;
  // Readers add the rows changed since the last snapshot, so a failure here costs speed and nothing else.
  const refresh = (memberId: string) => refreshSnapshot(backend, memberId).catch(warn);
  await pMap(heads.keys(), refresh, { concurrency: SNAPSHOTS_AT_ONCE });
  return outcome;
}
