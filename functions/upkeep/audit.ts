import type { Received } from '@domain/calls/call';
import type { AuditRecord, listAudit } from '@domain/calls/office/upkeep';
import type { OfficeContext } from '../http/callers';
import { pageOfQuery } from '../http/queryPage';
import { findMember, type Member } from '../members/member';
import { recordOf, stored, type Writer } from '../storage/documents';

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
  const all = context.db.collection('audit');
  const query = member ? all.where('memberId', '==', (await findMember(context, member)).id) : all;
  const { docs, nextCursor } = await pageOfQuery(query, { by: 'at', direction: 'desc', cursor });
  return { items: docs.map((snapshot) => recordOf<AuditRecord>(snapshot)), nextCursor };
}
