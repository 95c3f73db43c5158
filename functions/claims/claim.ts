import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Claim } from '@domain/calls/claims';
import { idSchema } from '@domain/calls/fields';
import { PAGE_SIZE } from '@domain/limits';
import type { Services } from '../backend';
import { readCursor, writeCursor } from '../http/cursor';
import { recordOf } from '../storage/documents';

/** A claim never changes its place in the order, so a cursor never goes stale. */
const EDITION = 'claims';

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
  let query: Query = claimCollection(services).orderBy('createdAt', 'desc').orderBy('__name__', 'desc');
  if (memberId) query = query.where('memberId', '==', memberId);
  if (status) query = query.where('status', '==', status);
  if (cursor) query = query.startAfter(...readCursor(cursor, EDITION, z.tuple([z.string(), idSchema])));

  const records = (await query.limit(PAGE_SIZE + 1).get()).docs.map(recordOf<ClaimRecord>);
  const last = records.length > PAGE_SIZE ? records[PAGE_SIZE - 1] : undefined;
  return {
    items: records.slice(0, PAGE_SIZE),
    nextCursor: last ? writeCursor(EDITION, [last.createdAt, last.id]) : null,
  };
}
