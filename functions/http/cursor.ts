import { attempt } from 'es-toolkit';
import * as z from 'zod';
import { PAGE_SIZE } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { digestOf } from '../storage/digest';

// A cursor holds a place in a list and the edition of that list. Where the list has changed since,
// going on would skip or repeat rows, so the caller is told to start again.

export const writeCursor = (edition: string, place: unknown) =>
  Buffer.from(JSON.stringify([edition, place])).toString('base64url');

export function readCursor<Place>(cursor: string, edition: string, placeSchema: z.ZodType<Place>): Place {
  const [, decoded] = attempt((): unknown => JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  const { data } = z.tuple([z.string(), placeSchema]).safeParse(decoded);
  if (!data) throw new Refusal('invalid', 'cursor: is not one that this call gave out');
  if (data[0] !== edition)
    throw new Refusal('stale_cursor', 'The list has changed. Start from its first page.');
  return data[1];
}

/** One page of a list that is whole in memory. */
export function pageFrom<Item>(
  all: readonly Item[],
  idOf: (item: Item) => string,
  cursor: string | undefined,
  size = PAGE_SIZE,
) {
  const edition = digestOf(all.map(idOf).join());
  const start = cursor === undefined ? 0 : readCursor(cursor, edition, z.int().min(0));
  const end = start + size;
  return { items: all.slice(start, end), nextCursor: end < all.length ? writeCursor(edition, end) : null };
}
