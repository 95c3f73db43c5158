import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { Encoder } from 'cbor-x';
import pMap from 'p-map';
import type { Backend } from '../backend';
import { readItem, writePack, type ItemAddress, type PackLabel } from './packs';

// Structured values in packs: gzipped CBOR, which stores a typed array as its bytes (RFC 8746).

const GZIP_LEVEL = 3;
const USUAL_ZIP_RATIO = 6;
const ZIPS_AT_ONCE = 4;
/** Decoded objects and strings take more room than their encoding. */
const MEMORY_PER_ENCODED_BYTE = 3;

const cbor = new Encoder({ useRecords: false, variableMapSize: true });
const [gzipAsync, gunzipAsync] = [promisify(gzip), promisify(gunzip)];
const zip = (bytes: Buffer) => gzipAsync(bytes, { level: GZIP_LEVEL });
/** With room for all of the output, it leaves the main thread once and not for every 16 kB. */
const unzip = (bytes: Buffer) => gunzipAsync(bytes, { chunkSize: bytes.length * USUAL_ZIP_RATIO });

const keyOf = ({ packId, name }: ItemAddress) => `${packId}/${name}`;

const sized = <Value>(value: Value, encoded: Buffer) => ({
  value,
  bytes: encoded.length * MEMORY_PER_ENCODED_BYTE,
});

/** The values are remembered, as the next step usually reads them: never change them afterwards. */
export async function writeValues(backend: Backend, label: PackLabel, values: Record<string, unknown>) {
  const items = await pMap(
    Object.entries(values),
    async ([name, value]) => {
      const encoded = cbor.encode(value);
      return { name, kept: sized(value, encoded), bytes: await zip(encoded) };
    },
    { concurrency: ZIPS_AT_ONCE },
  );
  const packId = await writePack(
    backend,
    label,
    Object.fromEntries(items.map(({ name, bytes }) => [name, bytes])),
  );
  for (const { name, kept } of items)
    await backend.remember(keyOf({ packId, name }), () => Promise.resolve(kept));
  return packId;
}

/** The value is shared with other requests: never change it. */
export const readValue = <Value>(backend: Backend, address: ItemAddress) =>
  backend.remember(keyOf(address), async () => {
    const encoded = await unzip(await readItem(backend, address));
    return sized(cbor.decode(encoded) as Value, encoded);
  });

export const readValues = <Value>(backend: Backend, addresses: readonly ItemAddress[]) =>
  Promise.all(addresses.map((address) => readValue<Value>(backend, address)));
