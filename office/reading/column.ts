import { foldText, tidyText } from '@domain/text';
import { Unreadable, type Cell, type Conventions, type Field } from './field';

const EMPTY = new Unreadable('empty');
const FAILED_FORMULA = new Unreadable('a spreadsheet error');
const ERROR_VALUE = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL)!)$/;
/** What exports put around text to keep a spreadsheet from running or reshaping it: `'=1+1`, `="007"`. */
const TEXT_GUARD = /^'(?=[=+\-@])|^="(.*)"$/;
const MAY_BE_UNTIDY = /[^ -~]|^[ '=]| ( |$)/;
/** Figures that are this varied hardly ever repeat, so looking them up costs more than it saves. */
const FIGURES_LOOKED_UP = 10_000;

const noCodes = () => Object.create(null) as Record<Cell, number>;

/** A column as it is gathered: each distinct cell once, and for each line its cell's code. */
export class CellStore {
  // An object finds text that was just parsed faster than a Map, and keeps no hold on the text around it.
  private textCodes = noCodes();
  private numberCodes = noCodes();
  private readonly cells: Cell[] = [];
  private codes = new Int32Array(1024);
  private above: Cell | undefined;

  constructor(private readonly holdsFigures: boolean) {}

  codeOf(cell: Cell) {
    const { cells } = this;
    if (typeof cell === 'number') return (this.numberCodes[cell] ??= cells.push(cell) - 1);
    // A copy lets go of that text too.
    if (this.holdsFigures && cells.length > FIGURES_LOOKED_UP) return cells.push(` ${cell}`.slice(1)) - 1;
    return (this.textCodes[cell] ??= cells.push(cell) - 1);
  }

  put(row: number, cell: Cell) {
    if (row === this.codes.length) {
      const full = this.codes;
      this.codes = new Int32Array(row * 2);
      this.codes.set(full);
    }
    this.codes[row] = cell === this.above ? this.codes[row - 1]! : this.codeOf(cell);
    this.above = cell;
  }

  finish() {
    const { cells, codes } = this;
    this.textCodes = this.numberCodes = noCodes();
    return { cells, codeAt: (row: number) => codes[row]! };
  }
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
  { heading, isInFile, cells: written, codeAt }: GatheredColumn,
  field: Field<Value>,
  conventions: Conventions,
  alias: Record<string, string> = {},
): Column<Value> {
  const aliases = new Map(Object.entries(alias).map(([from, to]) => [foldText(from), tidyText(to)]));
  const cells = written.map((cell) => {
    const tidy =
      typeof cell === 'string' && MAY_BE_UNTIDY.test(cell) ? tidyText(cell).replace(TEXT_GUARD, '$1') : cell;
    return aliases.size > 0 ? (aliases.get(foldText(String(tidy))) ?? tidy) : tidy;
  });
  const read = field.readerFor(
    cells.filter((cell) => cell !== ''),
    conventions,
  );
  const values = cells.map((cell) => {
    if (cell === '') return field.required ? EMPTY : null;
    return typeof cell === 'string' && ERROR_VALUE.test(cell) ? FAILED_FORMULA : read(cell);
  });
  const readable = values.map((value) => (value instanceof Unreadable ? undefined : value));
  return {
    heading,
    isInFile,
    cells,
    values,
    codeAt,
    cellAt: (row) => cells[codeAt(row)]!,
    at: (row) => readable[codeAt(row)],
  };
}

/** Runs `work` once for each distinct combination of cells in these columns, and remembers what it gave. */
export function perCombination<Result>(columns: readonly Column[], work: (row: number) => Result) {
  const varying = columns.filter(({ cells }) => cells.length > 1);
  const fitsNumber = Number.isSafeInteger(varying.reduce((product, { cells }) => product * cells.length, 1));
  const results = new Map<number | string, Result>();
  return (row: number) => {
    const key = fitsNumber
      ? varying.reduce((number, { cells, codeAt }) => number * cells.length + codeAt(row), 0)
      : varying.map(({ codeAt }) => codeAt(row)).join();
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(row)));
    return result;
  };
}
