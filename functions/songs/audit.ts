import type { AuditRecord } from '@domain/calls/office/upkeep';
import type { OfficeContext } from '../http/callers';
import { readMember } from '../members/member';
import { recordAudit } from '../upkeep/audit';
import type { Alongside } from './change';
import type { SongRecord } from './song';

/** The write that records a change to a song, in its owner's trail. */
export async function auditOf(
  context: OfficeContext,
  action: string,
  song: SongRecord,
  facts: AuditRecord['details'],
): Promise<Alongside> {
  const member = await readMember(context, song.ownerId);
  const details = { songId: song.id, title: song.title, ...facts };
  return (writer) => recordAudit(context, writer, { action, member, details });
}
