import type { OrderByDirection, Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idSchema } from '@domain/calls/fields';
import { PAGE_SIZE } from '@domain/limits';
import { readCursor, writeCursor } from './cursor';

const placeSchema = z.object({ value: z.string(), id: idSchema });

interface Paging {
  /** The text field that comes before the documents' ids in the order. */
  by?: string;
  direction?: OrderByDirection;
  /** Only for a list in which a document can change its place. */
  edition?: string;
  cursor: string | undefined;
}

/** One page of a query. It starts after a place, which stays valid whatever is added or removed meanwhile. */
export async function pageOfQuery(query: Query, { by, direction = 'asc', edition = '', cursor }: Paging) {
  let ordered = (by ? query.orderBy(by, direction) : query).orderBy('__name__', direction);
  if (cursor !== undefined) {
    const { value, id } = readCursor(cursor, edition, placeSchema);
    ordered = by ? ordered.startAfter(value, id) : ordered.startAfter(id);
  }
  const { docs } = await ordered.limit(PAGE_SIZE + 1).get();
  const last = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    docs: docs.slice(0, PAGE_SIZE),
    nextCursor: last ? writeCursor(edition, { value: by ? String(last.get(by)) : '', id: last.id }) : null,
  };
}
