import { differenceBy, partition, uniq, uniqBy } from 'es-toolkit';
import { quarterOf } from '@domain/calendar';
import { volumesHolding, type Ledger, type StatementRecord } from './ledger';
import { digestOfSummaries, planRollups, type Rollup } from './rollups';
import { yearSpanOf } from './summary';
import { hasSummary, summaryAddress } from './volume';

// A report looks at the year before as it was reported a year ago, which no present rollup holds. A past
// rollup is a year's rollup as it stood when a quarter ended. It is found by the digest of its summaries.

/** Back to the quarter before the one that a year ago falls in. */
const QUARTERS_KEPT = 5;
const FEWEST_WORTH_MERGING = 4;

const quartersOfIssue = (statements: readonly StatementRecord[]) =>
  uniq(statements.map(({ issuedOn }) => quarterOf(issuedOn))).sort();

const splitAfter = (statements: readonly StatementRecord[], quarter = '') =>
  partition(statements, ({ issuedOn }) => quarterOf(issuedOn) <= quarter);

const digestIn = ({ madeFrom }: Pick<Rollup, 'madeFrom'>) => madeFrom;

export function planPastRollups({
  statements,
  bundles,
  rollups,
}: Pick<Ledger, 'statements' | 'bundles' | 'rollups'>) {
  const plans = quartersOfIssue(statements)
    .slice(-QUARTERS_KEPT - 1, -1)
    .flatMap((quarter) => planRollups(volumesHolding(splitAfter(statements, quarter)[0], bundles)))
    .filter(({ span, addresses }) => span === yearSpanOf(span) && addresses.length >= FEWEST_WORTH_MERGING);
  return differenceBy(uniqBy(plans, digestIn), rollups, digestIn);
}

/** The summaries that hold these statements' share of a rollup. */
export function fewestSummaries(
  { bundles, pastRollups = [] }: Ledger,
  statements: readonly StatementRecord[],
  rollup: Rollup,
) {
  const summariesOf = (some: readonly StatementRecord[]) =>
    volumesHolding(some, bundles)
      .filter((volume) => hasSummary(volume, rollup))
      .map((volume) => summaryAddress(volume, rollup.medium, rollup.span));
  return splitAfter(statements, quartersOfIssue(statements).at(-2)).flatMap((some) => {
    const summaries = summariesOf(some);
    const digest = digestOfSummaries(summaries);
    return pastRollups.find(({ madeFrom }) => madeFrom === digest) ?? summaries;
  });
}
