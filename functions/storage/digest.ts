import { createHash } from 'node:crypto';

/** A short name that the same content always gets: the first 96 bits of its SHA-256. */
export function digestOf(...parts: (string | NodeJS.TypedArray)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(`${part.length}:`).update(part);
  return hash.digest('hex').slice(0, 24);
}
