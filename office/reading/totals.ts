import { clamp } from 'es-toolkit';
import { MICRO_DIGITS } from '@domain/money';
import { foldText } from '@domain/text';
import type { Column } from './column';
import { decimalPlaces, exactFigures, magnitude } from './exact';
import type { FaultList } from './faults';
import { Unreadable, type Cell } from './field';
import type { WrittenNumber } from './fields/numbers';

const TOTAL =
  '(sub|sous|zwischen|gesamt)?(totals?|totale|totales|totali|totaux|sum|suma|summe|somme|somma|gesamt|gesamtbetrag)';
const HAS_TOTAL = new RegExp(`\\b${TOTAL}\\b`);
const IS_TOTAL = new RegExp(`^((grand|sub|sous)\\W)?${TOTAL}( generale?)?\\W*$`);

/** Where the row could be a line, "Total Recall" is a song. Where it could not, "Total for May" is a total. */
export const isTotalLabel = (cell: Cell, couldBeLine: boolean) =>
  (couldBeLine ? IS_TOTAL : HAS_TOTAL).test(foldText(String(cell)));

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
 * rounded to the decimals that it shows, though to no fewer than `fewestPlaces`.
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

  totals.forEach(({ line, code }, index) => {
    const stated = column.values[code];
    const report = (cause: string, note = '') =>
      faults.add({ cause, column: column.heading, line, value: `${column.cells[code]}${note}` });
    if (stated instanceof Unreadable) return report(stated.cause);
    if (!stated || !isSummable) return;
    const step = 10n ** BigInt(scale - clamp(decimalPlaces(stated.decimal), fewestPlaces, MICRO_DIGITS));
    const isStated = (sum: bigint) => 2n * magnitude(sum - byCode[code]!) <= step;
    const above = sumsAbove[index + 1]!;
    let since = index;
    while (since >= 0 && !isStated(above - sumsAbove[since]!)) since--;
    if (since >= 0 || isStated(whole)) return;
    const expected = index === totals.length - 1 ? whole : above - sumsAbove[index]!;
    report('a total that the lines do not add up to', `, but the lines make ${toDecimal(expected)}`);
  });
}
