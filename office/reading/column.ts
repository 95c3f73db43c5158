import { foldText, tidyText } from '@domain/text';
import { Unreadable, type Cell, type Conventions, type Field } from './field';

const EMPTY = new Unreadable('empty');
/** What exports put around text to keep a spreadsheet from running or reshaping it: `'=1+1`, `="007"`. */
const TEXT_GUARD = /^'(?=[=+\-@])|^="(.*)"$/;

/** A column as it is gathered: each distinct cell once, and for each line its cell's code. */
export function createCellStore() {
  const known = new Map<Cell, number>();
  const cells: Cell[] = [];
  let codes = new Int32Array(1024);

  function codeOf(cell: Cell) {
    const code = known.get(cell);
    if (code !== undefined) return code;
    // A slice of the file's text would keep all the text around it in memory.
    const copy = typeof cell === 'string' ? ` ${cell}`.slice(1) : cell;
    known.set(copy, cells.length);
    return cells.push(copy) - 1;
  }

  function put(row: number, cell: Cell) {
    if (row === codes.length) {
      const full = codes;
      codes = new Int32Array(row * 2);
      codes.set(full);
    }
    codes[row] = codeOf(cell);
  }

  function finish() {
    known.clear();
    return { cells, codeAt: (row: number) => codes[row]! };
  }
  return { codeOf, put, finish };
}

interface GatheredColumn {
  heading: string;
  isInFile: boolean;
  /** Each distinct cell, by its code. */
  cells: Cell[];
  codeAt: (row: number) => number;
}

export interface Column<Value = unknown> extends GatheredColumn {
  /** Each distinct cell's value, by its code. An empty cell's is null. */
  values: (Value | Unreadable | null)[];
  cellAt: (row: number) => Cell;
  /** Null for an empty cell, and undefined for one whose fault is already listed. */
  at: (row: number) => Value | null | undefined;
}

/** Reads each distinct cell once. */
export function readColumn<Value>(
  { cells: written, codeAt, ...origin }: GatheredColumn,
  field: Field<Value>,
  conventions: Conventions,
  alias: Record<string, string> = {},
): Column<Value> {
  const aliases = new Map(Object.entries(alias).map(([from, to]) => [foldText(from), tidyText(to)]));
  const cells = written.map((cell) => {
    const tidy = typeof cell === 'string' ? tidyText(cell).replace(TEXT_GUARD, '$1') : cell;
    return aliases.size > 0 ? (aliases.get(foldText(String(tidy))) ?? tidy) : tidy;
  });
  const read = field.readerFor(
    cells.filter((cell) => cell !== ''),
    conventions,
  );
  const empty = field.required ? EMPTY : null;
  const values = cells.map((cell) => (cell === '' ? empty : read(cell)));
  const readable = values.map((value) => (value instanceof Unreadable ? undefined : value));
  return {
    ...origin,
    cells,
    values,
    codeAt,
    cellAt: (row) => cells[codeAt(row)]!,
    at: (row) => readable[codeAt(row)],
  };
}

/** Runs `work` once for each distinct combination of cells in these columns, and remembers what it gave. */
export function perCombination<Result>(columns: readonly Column[], work: (row: number) => Result) {
  const steps = columns
    .filter(({ cells }) => cells.length > 1)
    .map(({ cells, codeAt }) => ({ width: cells.length, codeAt, seen: new Map<number, number>() }));
  const results: Result[] = [];
  return (row: number) => {
    let combination = 0;
    for (const { width, codeAt, seen } of steps) {
      const key = combination * width + codeAt(row);
      combination = seen.get(key) ?? seen.size;
      if (combination === seen.size) seen.set(key, combination);
    }
    if (combination === results.length) results.push(work(row));
    return results[combination] as Result;
  };
}
