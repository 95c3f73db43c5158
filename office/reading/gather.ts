import { Refusal } from '@domain/refusal';
import { counted } from '../output';
import { createCellStore } from './column';
import { quoted, type FaultList } from './faults';
import type { Cell, FileLayout } from './field';
import type { RowBatch } from './files/batch';
import type { HeaderFinder } from './header';
import { FILE_LIMITS } from './limits';
import { isFilled, lineTest } from './lineTest';
import type { StatedTotal } from './totals';

const MISQUOTED = 'A quotation mark is left open, or stands inside a quoted cell without being doubled';
const TOO_WIDE = 'More cells than the header has. A value that holds the separator needs quotation marks';

/** Finds the header in a file's first rows, then sorts the rows below it into lines, totals and blanks. */
export function startGathering(
  { rows: top, separator }: RowBatch,
  finder: HeaderFinder,
  layout: FileLayout,
  faults: FaultList,
) {
  const headerLine = finder.amongRows(top) + 1;
  const header = top[headerLine - 1];
  if (!header) throw finder.refusalOf(top);
  const columns = finder
    .positionsIn(header)
    .map((found) => ({ ...found, ...layout.fields[found.name], store: createCellStore() }));
  const isLine = lineTest(columns.filter(({ inTotalRow }) => !inTotalRow));
  const summed = columns.filter(({ inTotalRow }) => inTotalRow === 'sum');
  const { maxLines = FILE_LIMITS.lines } = layout;
  const lineNumbers: number[] = [];
  const totals: StatedTotal[] = [];
  let line = 0;
  let usualWidth: number | undefined;

  /** Some files end every line but the header with a separator. Any other surplus has shifted the cells. */
  function isTooWide(row: Cell[]) {
    usualWidth ??= row.length;
    return (
      row.length > header!.length && (row.length !== usualWidth || row.slice(header!.length).some(isFilled))
    );
  }

  /** A lone cell under a total, such as "End of report". */
  const isFootnote = (row: Cell[]) =>
    totals.at(-1)?.linesAbove === lineNumbers.length && row.filter(isFilled).length === 1;

  function takeLine(row: Cell[]) {
    if (lineNumbers.length === maxLines) {
      throw new Refusal('too_large', `The file has more than the limit of ${counted(maxLines, 'line')}.`);
    }
    for (const { position, heading, store } of columns) {
      const cell = row[position] ?? '';
      if (typeof cell === 'string' && cell.length > FILE_LIMITS.cellLength) {
        const limit = counted(FILE_LIMITS.cellLength, 'character');
        throw new Refusal(
          'too_large',
          `Line ${line}, column ${quoted(heading)}: a cell can have at most ${limit}.`,
        );
      }
      store.put(lineNumbers.length, cell);
    }
    lineNumbers.push(line);
  }

  function takeTotals(row: Cell[]) {
    for (const { name, position, store } of summed.filter((column) => isFilled(row[column.position]))) {
      totals.push({ name, line, linesAbove: lineNumbers.length, code: store.codeOf(row[position]!) });
    }
  }

  function take({ rows, misquoted }: RowBatch) {
    rows.forEach((row, index) => {
      line++;
      // Pages that were joined into one file each bring the header again.
      if (line <= headerLine || columns.every(({ position }) => row[position] === header![position])) return;
      if (misquoted?.has(index)) faults.add({ cause: MISQUOTED, line, value: row.join(separator) });
      else if (!isLine(row) || isFootnote(row)) takeTotals(row);
      else if (isTooWide(row)) faults.add({ cause: TOO_WIDE, line, value: row.join(separator) });
      else takeLine(row);
    });
  }
  return { take, columns, lineNumbers, totals, separator };
}
