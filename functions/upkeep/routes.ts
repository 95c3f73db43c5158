import { listAudit, prune, verifyMember } from '@domain/calls/office/upkeep';
import type { OfficeContext } from '../http/callers';
import { route } from '../http/route';
import { pruneExpiredPacks } from '../storage/packs';
import { auditTrail, recordAudit } from './audit';
import { verifyRightsData } from './verify';

async function pruneAndRecord(context: OfficeContext) {
  const outcome = await pruneExpiredPacks(context);
  if (outcome.removed > 0) {
    const batch = context.db.batch();
    recordAudit(context, batch, { action: 'prune', details: { removed: outcome.removed } });
    await batch.commit();
  }
  return outcome;
}

export const upkeepOfficeRoutes = [
  route(verifyMember, verifyRightsData),
  route(prune, pruneAndRecord),
  route(listAudit, auditTrail),
];
