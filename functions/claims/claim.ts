import type { Query } from 'firebase-admin/firestore';
import type { Claim } from '@domain/calls/claims';
import type { Services } from '../backend';
import { pageOfQuery } from '../http/queryPage';
import { recordOf } from '../storage/documents';

export interface ClaimRecord extends Claim {
  memberId: string;
  workCode: string;
}

export const claimCollection = ({ db }: Services) => db.collection('claims');

export const describeClaim = ({ memberId, workCode, ...claim }: ClaimRecord): Claim => claim;

export async function claimPage(
  services: Services,
  { memberId, status, cursor }: Partial<Pick<ClaimRecord, 'memberId' | 'status'>> & { cursor?: string },
) {
  let query: Query = claimCollection(services);
  if (memberId) query = query.where('memberId', '==', memberId);
  if (status) query = query.where('status', '==', status);
  const { docs, nextCursor } = await pageOfQuery(query, { by: 'createdAt', direction: 'desc', cursor });
  return { items: docs.map(recordOf<ClaimRecord>), nextCursor };
}
