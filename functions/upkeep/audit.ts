import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Received } from '@domain/calls/call';
import { idSchema } from '@domain/calls/fields';
import type { AuditRecord, listAudit } from '@domain/calls/office/upkeep';
import { PAGE_SIZE } from '@domain/limits';
import type { OfficeContext } from '../http/callers';
import { readCursor, writeCursor } from '../http/cursor';
import { findMember, type Member } from '../members/member';
import { recordOf, stored, type Writer } from '../storage/documents';

/** The trail only grows at its top, so a place in it never goes stale. */
const EDITION = 'audit';

interface Change extends Pick<AuditRecord, 'action' | 'details'> {
  member?: Pick<Member, 'id' | 'email'>;
}

/** Records who made a change, in the write that makes it. */
export function recordAudit({ db, now, operator }: OfficeContext, writer: Writer, change: Change) {
  const record: AuditRecord = {
    at: now().toISOString(),
    operatorId: operator.id,
    operator: operator.email,
    action: change.action,
    memberId: change.member?.id ?? null,
    member: change.member?.email ?? null,
    details: change.details,
  };
  writer.create(db.collection('audit').doc(), stored(record));
}

export async function auditTrail(context: OfficeContext, { member, cursor }: Received<typeof listAudit>) {
  let query: Query = context.db.collection('audit').orderBy('at', 'desc').orderBy('__name__', 'desc');
  if (member) query = query.where('memberId', '==', (await findMember(context, member)).id);
  if (cursor) query = query.startAfter(...readCursor(cursor, EDITION, z.tuple([z.string(), idSchema])));

  const { docs } = await query.limit(PAGE_SIZE + 1).get();
  const last = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    items: docs.slice(0, PAGE_SIZE).map((snapshot) => recordOf<AuditRecord>(snapshot)),
    nextCursor: last ? writeCursor(EDITION, [last.get('at'), last.id]) : null,
  };
}
