import { memoize, uniqBy } from 'es-toolkit';
import { quarterPeriod, yearOf, yearPeriod } from '@domain/calendar';
import { monthOfStamp, overlaps, periodStamps, type StampRange } from '@domain/playTime';
import { Dictionary } from './dictionary';
import { emptyTally, type Selection, type Tally } from './fold';
import { sumRows, type SumRows } from './sums';

/** One medium's tallies for a span: a quarter (`2026-Q1`) month by month, or a year (`2026`) as one part. */
export interface Summary {
  sourceKeys: string[];
  parts: ({ range: StampRange } & Record<'months' | 'songs' | 'sources' | 'hours', SumRows>)[];
}

export const yearSpanOf = (span: string) => String(yearOf(span));

export const spanStamps = memoize((span: string) =>
  periodStamps(span === yearSpanOf(span) ? yearPeriod(yearOf(span)) : quarterPeriod(span)),
);

/** Stores what `fold` adds up for each of these ranges. */
export function summarise(
  ranges: readonly StampRange[],
  fold: (tally: Tally, selection: Selection) => void,
): Summary {
  const sourceKeys = new Dictionary();
  const parts = ranges.map((range) => {
    const tally = emptyTally(sourceKeys);
    fold(tally, { range });
    const { months, songs, sources, hours } = tally;
    return {
      range,
      months: months.toRows(),
      songs: songs.toRows(),
      sources: sources.toRows(),
      hours: hours.toRows(),
    };
  });
  return { sourceKeys: sourceKeys.words, parts };
}

const selectedParts = ({ parts }: Summary, { range }: Selection) =>
  parts.filter((part) => overlaps(part.range, range));

/** Adds whole parts. A summary can't tell which song a source played, so it serves no filter. */
export function foldSummary(tally: Tally, summary: Summary, selection: Pick<Selection, 'range'>) {
  const sourceCodes = summary.sourceKeys.map(tally.sourceKeys.codeOf);
  for (const { months, songs, sources, hours } of selectedParts(summary, selection)) {
    tally.months.addRows(months);
    tally.songs.addRows(songs);
    tally.sources.addRows(sources, sourceCodes);
    tally.hours.addRows(hours);
  }
}

/** A selection's total in each part. It may filter on songs or on sources, but not both. */
export function partTotals(summary: Summary, selection: Selection) {
  const { range, songs, hasSource } = selection;
  const isChosen = songs ?? (hasSource && summary.sourceKeys.map(hasSource));
  const isInRange = (month: number) =>
    month >= monthOfStamp(range.first) && month <= monthOfStamp(range.last);
  return selectedParts(summary, selection).map((part) =>
    isChosen
      ? sumRows(songs ? part.songs : part.sources, (key) => isChosen[key])
      : sumRows(part.months, isInRange),
  );
}

const rangesOf = (summaries: readonly Summary[]) =>
  uniqBy(
    summaries.flatMap(({ parts }) => parts.map(({ range }) => range)),
    ({ first }) => first,
  ).sort((a, b) => a.first - b.first);

export const mergeSummaries = (summaries: readonly Summary[], ranges = rangesOf(summaries)) =>
  summarise(ranges, (tally, selection) =>
    summaries.forEach((summary) => foldSummary(tally, summary, selection)),
  );
