import { chunk } from 'es-toolkit';
import { yearPeriod } from '@domain/calendar';
import { monthOfStamp, monthStamps, overlaps, periodStamps, type StampRange } from '@domain/playTime';
import type { Medium } from '@domain/usage';
import type { Backend } from '../backend';
import { readValue } from '../storage/values';
import { emptyTally, foldLines, type Selection, type Tally } from './fold';
import { volumesHolding, type Ledger, type StatementRecord } from './ledger';
import type { Lines } from './lines';
import { foldSummary, foldSummaryTotals, type Summary } from './summary';
import { findBlocks, summaryAddress } from './volume';
import { readSummaries } from './yearbooks';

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

/** A year's yearbook where the query has all of its statements, and otherwise their own summaries. */
function summariesOf({ ledger, statements, media, range }: LedgerQuery) {
  return ledger.yearbooks.flatMap((yearbook) => {
    const { currency, medium, year } = yearbook;
    if (!media.includes(medium) || !overlaps(periodStamps(yearPeriod(year)), range)) return [];
    const contributes = (statement: StatementRecord) =>
      statement.currency === currency && statement.volume.media[medium].years.includes(year);
    const wanted = statements.filter(contributes);
    if (wanted.length === ledger.statements.filter(contributes).length) return [yearbook];
    return volumesHolding(wanted, ledger.bundles).map((volume) => summaryAddress(volume, medium, year));
  });
}

/** Splits a range into its whole months and the parts of months at its ends. */
function splitAtMonths({ first, last }: StampRange) {
  const whole = {
    first: monthStamps(monthOfStamp(first - 1) + 1).first,
    last: monthStamps(monthOfStamp(last + 1) - 1).last,
  };
  if (whole.first > whole.last) return { whole: [], ends: [{ first, last }] };
  const ends = [
    { first, last: whole.first - 1 },
    { first: whole.last + 1, last },
  ];
  return { whole: [whole], ends: ends.filter((end) => end.first <= end.last) };
}

type SummaryFold = (tally: Tally, summary: Summary, selection: Selection) => void;

/** Takes whole months from summaries where `foldMonths` can, and all else from blocks. */
async function gather(backend: Backend, query: LedgerQuery, foldMonths: SummaryFold | null) {
  const tally = emptyTally();
  const { whole, ends } = foldMonths ? splitAtMonths(query.range) : { whole: [], ends: [query.range] };

  const fromSummaries = async (part: LedgerQuery) => {
    for (const summary of await readSummaries(backend, summariesOf(part))) foldMonths?.(tally, summary, part);
  };
  const fromBlocks = async (part: LedgerQuery) => {
    for (const blocks of chunk(await blocksOf(backend, part), BLOCKS_AT_ONCE)) {
      await Promise.all(
        blocks.map(async (block) => foldLines(tally, await readValue<Lines>(backend, block), part)),
      );
    }
  };
  await Promise.all([
    ...whole.map((range) => fromSummaries({ ...query, range })),
    ...ends.map((range) => fromBlocks({ ...query, range })),
  ]);
  return tally;
}

/** Adds a query up by month, song, source and hour. Its statements must be in one currency. */
export const tallyUsages = (backend: Backend, query: LedgerQuery) =>
  gather(backend, query, query.songs || query.hasSource ? null : foldSummary);

/** Adds a query up by month alone, which needs blocks less often. Its statements must be in one currency. */
export const totalsByMonth = async (backend: Backend, query: LedgerQuery) =>
  (await gather(backend, query, query.songs && query.hasSource ? null : foldSummaryTotals)).months;
