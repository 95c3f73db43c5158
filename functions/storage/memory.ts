import { LRUCache } from 'lru-cache';

const MEMORY_BYTES = 256 * 1024 * 1024;

interface Sized<Value> {
  value: Value;
  bytes: number;
}

/** Keeps what `load` gives. A key must name content that never changes, as nothing is ever invalidated. */
export type Remember = <Value>(key: string, load: () => Promise<Sized<Value>>) => Promise<Value>;

export function createMemory(): Remember {
  const cache = new LRUCache<string, Sized<unknown>, () => Promise<Sized<unknown>>>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes + key.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: load }) => load(),
  });
  return async <Value>(key: string, load: () => Promise<Sized<Value>>) =>
    (await cache.forceFetch(key, { context: load })).value as Value;
}
