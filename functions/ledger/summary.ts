import { memoize } from 'es-toolkit';
import { monthStamps, overlaps } from '@domain/playTime';
import { Dictionary } from './dictionary';
import { emptyTally, type Selection, type Tally } from './fold';
import type { SumRows } from './sums';

/** One medium's tallies for the months of one year. */
export interface Summary {
  sourceKeys: string[];
  months: { month: number; songs: SumRows; sources: SumRows; hours: SumRows }[];
}

/** Stores what `fold` adds up for each of these months. */
export function summarise(
  months: readonly number[],
  fold: (tally: Tally, selection: Selection) => void,
): Summary {
  const sourceKeys = new Dictionary();
  const summarised = months.map((month) => {
    const tally = emptyTally(sourceKeys);
    fold(tally, { range: monthStamps(month) });
    return {
      month,
      songs: tally.songs.toRows(),
      sources: tally.sources.toRows(),
      hours: tally.hours.toRows(),
    };
  });
  return { sourceKeys: sourceKeys.words, months: summarised };
}

const selectedMonths = ({ months }: Summary, { range }: Selection) =>
  months.filter(({ month }) => overlaps(monthStamps(month), range));

/** Adds whole months. A summary can't tell which song a source played, so it serves no filter. */
export function foldSummary(tally: Tally, summary: Summary, selection: Pick<Selection, 'range'>) {
  const recode = memoize((code: number) => tally.sourceKeys.codeOf(summary.sourceKeys[code]!));
  for (const { month, songs, sources, hours } of selectedMonths(summary, selection)) {
    tally.months.addRows(sources, () => month);
    tally.songs.addRows(songs);
    tally.sources.addRows(sources, recode);
    tally.hours.addRows(hours);
  }
}

/** Adds only the totals of whole months, which it can do for a filter on songs or on sources, but not both. */
export function foldSummaryTotals(tally: Tally, summary: Summary, selection: Selection) {
  const isSelected = selection.songs ?? summary.sourceKeys.map(selection.hasSource ?? (() => true));
  for (const { month, songs, sources } of selectedMonths(summary, selection)) {
    tally.months.addRows(selection.songs ? songs : sources, (key) => (isSelected[key] ? month : undefined));
  }
}

export function mergeSummaries(summaries: readonly Summary[]): Summary {
  const months = new Set(summaries.flatMap((summary) => summary.months.map(({ month }) => month)));
  return summarise(
    [...months].sort((a, b) => a - b),
    (tally, selection) => summaries.forEach((summary) => foldSummary(tally, summary, selection)),
  );
}
