import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { Encoder } from 'cbor-x';
import type { Backend } from '../backend';
import { readItem, writePack, type ItemAddress, type PackLabel } from './packs';

// Structured values in packs: gzipped CBOR, which stores a typed array as its bytes (RFC 8746).

const GZIP_LEVEL = 3;
/** Decoded objects and strings take more room than their encoding. */
const MEMORY_PER_ENCODED_BYTE = 3;

const cbor = new Encoder({ useRecords: false, variableMapSize: true });
const compress = promisify(gzip);

export async function writeValues(backend: Backend, label: PackLabel, values: Record<string, unknown>) {
  const items = Object.entries(values).map(
    async ([name, value]) => [name, await compress(cbor.encode(value), { level: GZIP_LEVEL })] as const,
  );
  return writePack(backend, label, Object.fromEntries(await Promise.all(items)));
}

/** The value is shared with other requests: never change it. */
export const readValue = <Value>(backend: Backend, address: ItemAddress) =>
  backend.remember(`${address.packId}/${address.name}`, async () => {
    const encoded = gunzipSync(await readItem(backend, address));
    return { value: cbor.decode(encoded) as Value, bytes: encoded.length * MEMORY_PER_ENCODED_BYTE };
  });
