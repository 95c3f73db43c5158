import { clamp } from 'es-toolkit';
import { MICRO_DIGITS } from '@domain/money';
import type { Column } from './column';
import { decimalPlaces, exactFigures, magnitude } from './exact';
import type { FaultList } from './faults';
import { Unreadable } from './field';
import type { WrittenNumber } from './fields/numbers';

/** Past this many wrong totals, the search for what each might be the sum of stops. */
const SEARCHES = 10;

/** One figure of a total row. */
export interface StatedTotal {
  /** Its field. */
  name: string;
  line: number;
  linesAbove: number;
  code: number;
}

/**
 * A total must be the sum of all lines or, as a subtotal, of those since an earlier total. It may be
 * rounded to the decimals that it shows, though to no fewer than `fewestPlaces`. Only a file that ends in a
 * total has subtotals: in any other, a line with gaps that repeats the amount above it would pass for one.
 */
export function checkTotals(
  column: Column<WrittenNumber>,
  totals: readonly StatedTotal[],
  { length, faults, fewestPlaces }: { length: number; faults: FaultList; fewestPlaces: number },
) {
  const { scale, at, byCode, toDecimal } = exactFigures(column);
  let whole = 0n;
  let row = 0;
  let isSummable = true;
  function sumUpTo(end: number) {
    for (; row < end; row++) {
      whole += at(row);
      isSummable &&= column.at(row) !== undefined;
    }
    return whole;
  }
  const sumsAbove = [0n, ...totals.map(({ linesAbove }) => sumUpTo(linesAbove))];
  sumUpTo(length);

  const hasSubtotals = totals.at(-1)!.linesAbove === length;
  let wrong = 0;
  totals.forEach(({ line, code }, index) => {
    const stated = column.values[code];
    const report = (cause: string, note = '') =>
      faults.add({ cause, column: column.heading, line, value: `${column.cells[code]}${note}` });
    if (stated instanceof Unreadable) return report(stated.cause);
    if (!stated || !isSummable) return;
    const step = 10n ** BigInt(scale - clamp(decimalPlaces(stated.decimal), fewestPlaces, MICRO_DIGITS));
    const isStated = (sum: bigint) => 2n * magnitude(sum - byCode[code]!) <= step;
    const sumSince = (earlier: number) => sumsAbove[index + 1]! - sumsAbove[earlier]!;
    if (isStated(whole)) return;
    for (let since = index; hasSubtotals && since >= (wrong < SEARCHES ? 0 : index); since--) {
      if (isStated(sumSince(since))) return;
    }
    wrong++;
    const expected = hasSubtotals && index < totals.length - 1 ? sumSince(index) : whole;
    report('a total that the lines do not add up to', `, but the lines make ${toDecimal(expected)}`);
  });
}
