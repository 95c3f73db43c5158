import { microsToCents } from '@domain/money';
import { compareNames } from '@domain/text';
import type { Medium } from '@domain/usage';
import type { Figures } from '../ledger/sums';

/** How a report weighs and prints its figures. */
export interface Scale {
  measure: (figures: Figures) => number;
  cents: (figures: Pick<Figures, 'micros'>) => number;
}

/** Broadcast is ranked by plays, all else by earnings. Without a currency there is no money to round. */
export const scaleFor = (medium: Medium | undefined, currency: string | null): Scale => ({
  measure: medium === 'broadcast' ? ({ count }) => count : ({ micros }) => micros,
  cents: ({ micros }) => (currency ? microsToCents(micros, currency) : 0),
});

/** The highest first, and by name where two are level. */
export function ranked<Row extends { name: string }>(
  rows: readonly Row[],
  measure: (row: Row) => number,
  limit = rows.length,
): Row[] {
  // Comparing names is slow, so only the rows that can make the cut are sorted.
  const cut = new Float64Array(rows.map(measure)).sort().at(-limit) ?? -Infinity;
  return rows
    .filter((row) => measure(row) >= cut)
    .sort((a, b) => measure(b) - measure(a) || compareNames(a.name, b.name))
    .slice(0, limit);
}
