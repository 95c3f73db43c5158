import { groupBy } from 'es-toolkit';
import pMap from 'p-map';
import { MEDIA, type Medium } from '@domain/usage';
import type { Backend } from '../backend';
import { digestOf } from '../storage/digest';
import type { ItemAddress } from '../storage/packs';
import { readValue, writeValues } from '../storage/values';
import { mergeSummaries, type Summary } from './summary';
import { summaryAddress, type Volume } from './volume';

/** All of a member's summaries for one currency, medium and year, merged, so that a report reads one. */
export interface Yearbook extends ItemAddress {
  currency: string;
  medium: Medium;
  year: number;
  /** A digest of the summaries that were merged. */
  madeFrom: string;
}

export const readSummaries = (backend: Backend, addresses: readonly ItemAddress[]) =>
  Promise.all(addresses.map((address) => readValue<Summary>(backend, address)));

/** The yearbooks that these volumes call for, each with the summaries that go into it. */
export function planYearbooks(volumes: readonly Volume[]) {
  const summaries = volumes.flatMap((volume) =>
    MEDIA.flatMap((medium) =>
      volume.media[medium].years.map((year) => ({
        scope: { currency: volume.currency, medium, year },
        address: summaryAddress(volume, medium, year),
      })),
    ),
  );
  return Object.values(groupBy(summaries, ({ scope }) => JSON.stringify(scope))).map((group) => {
    const addresses = group.map(({ address }) => address);
    return { ...group[0]!.scope, madeFrom: digestOf(JSON.stringify(addresses)), addresses };
  });
}

/** The yearbooks for these volumes. Those that exist already are used again. */
export const compileYearbooks = (
  backend: Backend,
  ownerId: string,
  volumes: readonly Volume[],
  existing: readonly Yearbook[],
) =>
  pMap(
    planYearbooks(volumes),
    async ({ addresses, ...plan }): Promise<Yearbook> => {
      const unchanged = existing.find(({ madeFrom }) => madeFrom === plan.madeFrom);
      if (unchanged) return unchanged;
      if (addresses.length === 1) return { ...plan, ...addresses[0]! };
      const summary = mergeSummaries(await readSummaries(backend, addresses));
      const packId = await writeValues(backend, { ownerId, purpose: 'yearbook' }, { summary });
      return { ...plan, packId, name: 'summary' };
    },
    { concurrency: 4 },
  );
