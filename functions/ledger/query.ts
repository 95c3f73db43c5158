import { chunk, compact } from 'es-toolkit';
import { monthOfStamp, monthStamps, overlaps, type StampRange } from '@domain/playTime';
import type { Medium } from '@domain/usage';
import type { Backend } from '../backend';
import type { ItemAddress } from '../storage/packs';
import { readValue, readValues } from '../storage/values';
import { emptyTally, foldLines, type Selection, type Tally } from './fold';
import { volumesHolding, type Ledger, type StatementRecord } from './ledger';
import type { Lines } from './lines';
import { fewestSummaries } from './pastRollups';
import { foldSummary, partTotals, spanStamps, yearSpanOf, type Summary } from './summary';
import { addFigures } from './sums';
import { findBlocks, hasSummary } from './volume';

/** Bounds what one request holds in memory. */
const BLOCKS_AT_ONCE = 64;

export interface LedgerQuery extends Selection {
  ledger: Ledger;
  statements: readonly StatementRecord[];
  media: readonly Medium[];
}

export const inCurrency = (query: LedgerQuery, currency: string | null): LedgerQuery => ({
  ...query,
  statements: query.statements.filter((statement) => statement.currency === currency),
});

export const currenciesOf = ({ statements }: Pick<LedgerQuery, 'statements'>) =>
  [...new Set(statements.map(({ currency }) => currency))].sort();

/** The blocks that may have a line of the query, in an order that is the same for the same ledger. */
export async function blocksOf(backend: Backend, query: LedgerQuery) {
  const found = volumesHolding(query.statements, query.ledger.bundles).flatMap((volume) =>
    query.media.map(async (medium) => {
      const blocks = await findBlocks(backend, volume, medium, query);
      return blocks.map((block) => ({ ...block, currency: volume.currency }));
    }),
  );
  return (await Promise.all(found)).flat();
}

/** The first and the last time that the statements have a line for in these media. */
export function reportedSpan({ statements, media }: Pick<LedgerQuery, 'statements' | 'media'>) {
  const blocks = statements.flatMap(({ volume }) => media.flatMap((medium) => volume.media[medium].blocks));
  if (blocks.length === 0) return null;
  return blocks.reduce((a, b) => ({ first: Math.min(a.first, b.first), last: Math.max(a.last, b.last) }));
}

/** A span's rollup where the query has all of its statements, and otherwise the summaries of those that it has. */
function summariesOf({ ledger, statements, media, range }: LedgerQuery, { byYear = false } = {}) {
  function isNeeded(span: string) {
    const year = spanStamps(yearSpanOf(span));
    const takesYear = byYear || (range.first <= year.first && year.last <= range.last);
    return takesYear === (span === yearSpanOf(span)) && overlaps(spanStamps(span), range);
  }
  return ledger.rollups.flatMap((rollup) => {
    if (!media.includes(rollup.medium) || !isNeeded(rollup.span)) return [];
    const contributes = ({ volume }: StatementRecord) => hasSummary(volume, rollup);
    const hasAll = statements.filter(contributes).length === ledger.statements.filter(contributes).length;
    return hasAll ? [rollup] : fewestSummaries(ledger, statements, rollup);
  });
}

/** Splits a range into its whole months and the parts of months at its ends. */
function splitAtMonths({ first, last }: StampRange) {
  const whole = {
    first: monthStamps(monthOfStamp(first - 1) + 1).first,
    last: monthStamps(monthOfStamp(last + 1) - 1).last,
  };
  if (whole.first > whole.last) return { whole: null, ends: [{ first, last }] };
  const ends = [
    { first, last: whole.first - 1 },
    { first: whole.last + 1, last },
  ];
  return { whole, ends: ends.filter((end) => end.first <= end.last) };
}

async function foldBlocks(backend: Backend, tally: Tally, query: LedgerQuery) {
  const fold = async (block: ItemAddress) => foldLines(tally, await readValue<Lines>(backend, block), query);
  for (const blocks of chunk(await blocksOf(backend, query), BLOCKS_AT_ONCE))
    await Promise.all(blocks.map(fold));
}

/** Gives the summaries of a query's whole months, and a tally of the rest from blocks. */
async function gather(backend: Backend, query: LedgerQuery, use: { summaries: boolean; byYear?: boolean }) {
  const tally = emptyTally();
  const { whole, ends } = use.summaries ? splitAtMonths(query.range) : { whole: null, ends: [query.range] };
  const months = { ...query, range: whole ?? query.range };
  const [summaries] = await Promise.all([
    readValues<Summary>(backend, whole ? summariesOf(months, use) : []),
    ...ends.map((range) => foldBlocks(backend, tally, { ...query, range })),
  ]);
  return { tally, summaries, months };
}

/** Adds a query up by month, song, source and hour. Its statements must be in one currency. */
export async function tallyUsages(backend: Backend, query: LedgerQuery) {
  const { tally, summaries, months } = await gather(backend, query, {
    summaries: !query.songs && !query.hasSource,
  });
  for (const summary of summaries) foldSummary(tally, summary, months);
  return tally;
}

/** A query's total, which needs blocks less often than a tally. Its statements must be in one currency. */
export async function totalOf(backend: Backend, query: LedgerQuery) {
  const filters = compact([query.songs, query.hasSource]).length;
  // A year's summary is far smaller than its quarters', and has each month's total too.
  const { tally, summaries, months } = await gather(backend, query, {
    summaries: filters < 2,
    byYear: filters === 0,
  });
  return summaries.flatMap((summary) => partTotals(summary, months)).reduce(addFigures, tally.months.total());
}
