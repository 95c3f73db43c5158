import { groupBy, uniq } from 'es-toolkit';
import { MEDIA, type Medium } from '@domain/usage';
import type { Backend } from '../backend';
import { digestOf } from '../storage/digest';
import type { ItemAddress } from '../storage/packs';
import { readValues, writeValues } from '../storage/values';
import { chooseSpellings } from './source';
import { mergeSummaries, yearSpanOf, type Summary } from './summary';
import { summaryAddress, type Volume } from './volume';

/** All of a member's summaries for one currency, medium and span, merged, so that a report reads one. */
export interface Rollup extends ItemAddress {
  currency: string;
  medium: Medium;
  span: string;
  /** A digest of the summaries that were merged. */
  madeFrom: string;
}

export const digestOfSummaries = (addresses: readonly ItemAddress[]) => digestOf(JSON.stringify(addresses));

/** The rollups that these volumes call for, each with the summaries that go into it. */
export function planRollups(volumes: readonly Volume[]) {
  const summaries = volumes.flatMap((volume) =>
    MEDIA.flatMap((medium) =>
      volume.media[medium].spans.map((span) => ({
        scope: { currency: volume.currency, medium, span },
        address: summaryAddress(volume, medium, span),
      })),
    ),
  );
  return Object.values(groupBy(summaries, ({ scope }) => JSON.stringify(scope))).map((group) => {
    const addresses = group.map(({ address }) => address);
    return { ...group[0]!.scope, madeFrom: digestOfSummaries(addresses), addresses };
  });
}

export type RollupPlan = ReturnType<typeof planRollups>[number];

/** Makes the planned rollups. One that exists already is used again, and a lone summary is its own. */
export async function rollUp(
  backend: Backend,
  ownerId: string,
  planned: readonly RollupPlan[],
  existing: readonly Rollup[],
) {
  const plans = planned.map(({ addresses, ...plan }) => ({
    plan,
    addresses,
    ready:
      addresses.length === 1 ? addresses[0] : existing.find(({ madeFrom }) => madeFrom === plan.madeFrom),
  }));
  const merging = plans
    .filter(({ ready }) => !ready)
    .map(
      async ({ plan, addresses }) =>
        [plan.madeFrom, mergeSummaries(await readValues<Summary>(backend, addresses))] as const,
    );
  const merged = Object.fromEntries(await Promise.all(merging));
  const packId =
    merging.length > 0 ? await writeValues(backend, { ownerId, purpose: 'rollups' }, merged) : '';
  return plans.map(({ plan, ready }): Rollup => ({ ...plan, ...(ready ?? { packId, name: plan.madeFrom }) }));
}

export async function spellingsIn(backend: Backend, rollups: readonly Rollup[]) {
  const years = rollups.filter(({ span }) => span === yearSpanOf(span));
  return chooseSpellings(
    uniq((await readValues<Summary>(backend, years)).flatMap(({ sourceKeys }) => sourceKeys)),
  );
}
