import { LIMITS } from '@domain/limits';

/** What a request leaves for its items. */
export const ITEM_BYTES = LIMITS.officeRequestBytes - 256 * 1024;

/** Splits items into requests, each within its number of items and its size. */
export function intoRequests<Item>(items: readonly Item[], most: number, bytesOf: (item: Item) => number) {
  const requests: Item[][] = [];
  let current: Item[] = [];
  let room = -1;
  for (const item of items) {
    const bytes = bytesOf(item);
    if (bytes > room || current.length === most) {
      requests.push((current = []));
      room = ITEM_BYTES;
    }
    current.push(item);
    room -= bytes;
  }
  return requests;
}
