import { sumBy } from 'es-toolkit';
import { Dictionary } from './dictionary';

/** Whole numbers. The wide form holds any safe integer exactly, and is used only where the narrow one can't. */
export type Integers = Int32Array | Float64Array;

/** Usages as columns: row `n` of each column belongs to one line. */
export interface Lines {
  statementIds: string[];
  sourceKeys: string[];
  /** Index into `statementIds`. */
  statement: Integers;
  /** The line's place in its statement. With the statement's id it makes the usage's id. */
  ordinal: Integers;
  stamp: Integers;
  /** The song's number in the member's repertoire. */
  song: Integers;
  /** Index into `sourceKeys`. */
  source: Integers;
  count: Integers;
  micros: Integers;
}

const COLUMNS = ['statement', 'ordinal', 'stamp', 'song', 'source', 'count', 'micros'] as const;
type Column = (typeof COLUMNS)[number];

const mapColumns = (make: (column: Column) => Integers) =>
  Object.fromEntries(COLUMNS.map((column) => [column, make(column)])) as Record<Column, Integers>;

export function toIntegers(values: Integers | number[]): Integers {
  const narrow = new Int32Array(values);
  for (let row = 0; row < narrow.length; row++)
    if (narrow[row] !== values[row]) return new Float64Array(values);
  return narrow;
}

export const lineCount = (lines: Lines) => lines.stamp.length;

export function rowNumbers(length: number, isWanted: (row: number) => unknown = () => true) {
  const rows = new Int32Array(length);
  let found = 0;
  for (let row = 0; row < length; row++) if (isWanted(row)) rows[found++] = row;
  return rows.subarray(0, found);
}

function valuesAt(column: Integers, rows: Integers): Integers {
  const values = column instanceof Int32Array ? new Int32Array(rows.length) : new Float64Array(rows.length);
  for (let index = 0; index < rows.length; index++) values[index] = column[rows[index]!]!;
  return values instanceof Int32Array ? values : toIntegers(values);
}

/** The given rows, in that order, listing only the sources that they use. */
export function pickLines(lines: Lines, rows: Integers): Lines {
  const columns = mapColumns((column) => valuesAt(lines[column], rows));
  const sources = new Dictionary();
  const recoded = new Int32Array(lines.sourceKeys.length).fill(-1);
  const { source } = columns;
  for (let row = 0; row < source.length; row++) {
    const code = source[row]!;
    if (recoded[code] === -1) recoded[code] = sources.codeOf(lines.sourceKeys[code]!);
    source[row] = recoded[code]!;
  }
  return { ...columns, sourceKeys: sources.words, statementIds: lines.statementIds };
}

export const sortLines = (lines: Lines, compareRows: (a: number, b: number) => number) =>
  pickLines(lines, rowNumbers(lineCount(lines)).sort(compareRows));

/** All the parts' lines, one part after another. Statements are numbered in the order of their ids. */
export function joinLines(parts: readonly Lines[]): Lines {
  const sources = new Dictionary();
  const statementIds = [...new Set(parts.flatMap((part) => part.statementIds))].sort();
  const recoded = parts.map((part) => ({
    ...part,
    source: valuesAt(Int32Array.from(part.sourceKeys, sources.codeOf), part.source),
    statement: valuesAt(
      Int32Array.from(part.statementIds, (id) => statementIds.indexOf(id)),
      part.statement,
    ),
  }));

  const length = sumBy(parts, lineCount);
  const columns = mapColumns((column) => {
    const isNarrow = recoded.every((part) => part[column] instanceof Int32Array);
    const joined = isNarrow ? new Int32Array(length) : new Float64Array(length);
    let offset = 0;
    for (const part of recoded) {
      joined.set(part[column], offset);
      offset += lineCount(part);
    }
    return joined;
  });
  return { ...columns, sourceKeys: sources.words, statementIds };
}
