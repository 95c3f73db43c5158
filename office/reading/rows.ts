import { Refusal } from '@domain/refusal';
import { counted } from '../output';
import type { Cell, FileLayout } from './field';
import type { HeaderFinder } from './header';
import { FILE_LIMITS } from './limits';
import { isFilled, lineTest } from './lineTest';

const MISQUOTED = 'A quotation mark is left open, or stands inside a quoted cell without being doubled';
const QUOTE_IT = 'A value that holds the separator needs quotation marks';

/** Some of a file's rows, in order, the empty ones included. The header is in the first batch. */
export interface RowBatch {
  rows: Cell[][];
  /** Of a text file's cells. */
  separator?: string;
  /** The places, in `rows`, of those whose quotation marks do not pair up. */
  misquoted?: Set<number | undefined>;
}

export interface RowTaker {
  takeLine: (row: Cell[], line: number) => void;
  /** Gets the blank rows and footnotes too. */
  takeTotal: (row: Cell[], line: number) => void;
  takeBroken: (row: Cell[], line: number, cause: string) => void;
}

/** Finds the header in a file's first rows, then tells the rows below it apart. Without a taker it only counts. */
export function createRowSorter({ rows: top }: RowBatch, finder: HeaderFinder, layout: FileLayout) {
  const { fields, maxLines = FILE_LIMITS.lines } = layout;
  const headerLine = finder.amongRows(top) + 1;
  if (headerLine === 0) throw finder.refusalOf(top);
  const header = top[headerLine - 1]!;
  const columns = finder.positionsIn(header).map((found) => ({ ...found, ...fields[found.name] }));
  const positions = columns.map(({ position }) => position);
  const isLine = lineTest(columns.filter(({ inTotalRow }) => !inTotalRow));
  let line = 0;
  let lines = 0;
  let isUnderTotal = false;
  let first: { line: number; width: number } | undefined;

  /** Pages that were joined into one file each bring the header again. */
  const isHeader = (row: Cell[]) => positions.every((at) => row[at] === header[at]);

  /** A lone cell under a total, such as "End of report". */
  const isFootnote = (row: Cell[]) => isUnderTotal && row.filter(isFilled).length === 1;

  /** Only the header, or only the lines, may end in a separator. Any other difference can have shifted a figure. */
  function misfitOf(row: Cell[]) {
    if (row.length > header.length && row.slice(header.length).some(isFilled)) {
      return `More cells than the header has. ${QUOTE_IT}`;
    }
    first ??= { line, width: row.length };
    if (row.length === first.width) return null;
    return `${row.length > first.width ? 'More' : 'Fewer'} cells than line ${first.line} has. ${QUOTE_IT}`;
  }

  function sort({ rows, misquoted }: RowBatch, taker?: RowTaker) {
    rows.forEach((row, index) => {
      if (++line <= headerLine || isHeader(row)) return;
      if (misquoted?.has(index)) return taker?.takeBroken(row, line, MISQUOTED);
      if (!isLine(row) || isFootnote(row)) {
        isUnderTotal ||= columns.some(({ position, inTotalRow }) => inTotalRow && isFilled(row[position]));
        return taker?.takeTotal(row, line);
      }
      if (++lines > maxLines) {
        throw new Refusal('too_large', `The file has more than the limit of ${counted(maxLines, 'line')}.`);
      }
      isUnderTotal = false;
      const misfit = misfitOf(row);
      if (misfit) taker?.takeBroken(row, line, misfit);
      else taker?.takeLine(row, line);
    });
  }
  return { columns, sort };
}

export type RowSorter = ReturnType<typeof createRowSorter>;
