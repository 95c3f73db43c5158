import { takeWhile } from 'es-toolkit';
import type { Backend } from '../backend';
import { readValue } from '../storage/values';
import { rowSelector } from './fold';
import { lineCount, type Lines } from './lines';
import { blocksOf, type LedgerQuery } from './query';
import { LINES_PER_BLOCK } from './volume';

const MOST_BLOCKS = 32;

/** A line's place in a query's order: by time, and within one time by its block and row. */
export interface Place {
  stamp: number;
  tiebreak: number;
}

export interface FoundLine extends Place {
  lines: Lines;
  row: number;
  currency: string;
}

const TOP: Place = { stamp: Infinity, tiebreak: 0 };

const newestFirst = (a: Place, b: Place) => b.stamp - a.stamp || b.tiebreak - a.tiebreak;

const isOlder = (place: Place, than: Place) => newestFirst(place, than) > 0;

/** The query's newest lines below a place. It reads a block only while that block could still hold one. */
export async function newestLines(backend: Backend, query: LedgerQuery, limit: number, below = TOP) {
  const unread = (await blocksOf(backend, query))
    .map((block, rank) => {
      const base = rank * LINES_PER_BLOCK;
      return { block, base, stamp: block.last, tiebreak: base + LINES_PER_BLOCK - 1 };
    })
    .filter(({ block, base }) => isOlder({ stamp: block.first, tiebreak: base }, below))
    .sort(newestFirst);

  async function search({ block, base }: (typeof unread)[number]) {
    const lines = await readValue<Lines>(backend, block);
    const isSelected = rowSelector(lines, query);
    const matches: FoundLine[] = [];
    for (let row = lineCount(lines) - 1; row >= 0 && matches.length < limit; row--) {
      if (lines.stamp[row]! > below.stamp || !isSelected(row)) continue;
      const line = { stamp: lines.stamp[row]!, tiebreak: base + row, lines, row, currency: block.currency };
      if (isOlder(line, below)) matches.push(line);
    }
    return matches;
  }

  // Every block that reaches past the start is needed for certain, so those are read together.
  const start = [below, { stamp: query.range.last + 1, tiebreak: 0 }].sort(newestFirst)[1]!;
  let atOnce = Math.max(
    Math.ceil(limit / LINES_PER_BLOCK) + 1,
    takeWhile(unread, (top) => isOlder(start, top)).length,
  );
  let found: FoundLine[] = [];
  for (; ; atOnce *= 4) {
    const oldestKept = found[limit - 1];
    const next = takeWhile(
      unread.splice(0, Math.min(atOnce, MOST_BLOCKS)),
      (top) => !oldestKept || isOlder(oldestKept, top),
    );
    if (next.length === 0) return found;
    const matches = await Promise.all(next.map(search));
    found = found
      .concat(...matches)
      .sort(newestFirst)
      .slice(0, limit);
  }
}
