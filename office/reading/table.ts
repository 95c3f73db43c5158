import { groupBy, isString, mapValues } from 'es-toolkit';
import { minorDigits } from '@domain/money';
import { readColumn, type Column } from './column';
import { createFaultList } from './faults';
import { Unreadable, type Cell, type Field, type Fields, type FileLayout } from './field';
import type { WrittenNumber } from './fields/numbers';
import { gather } from './gather';
import type { ReadingOptions } from './options';
import { profileOf } from './profile';
import { checkTotals } from './totals';

const USUAL_MINOR_DIGITS = 2;

type ValueOf<Of> = Of extends Field<infer Value> ? Value : never;

/** A file's lines, by column. Rows count from 0, and leave out all that is not a line. */
export interface Table<Named extends Fields> {
  length: number;
  columns: { [Name in keyof Named]: Column<ValueOf<Named[Name]>> };
  lineOf: (row: number) => number;
  /** Whether the file or `--set` gives this field. */
  has: (name: keyof Named & string) => boolean;
  /** Lists a fault in one cell, or in a row that `value` identifies. */
  fault: (row: number, cause: string, where: { column?: Column; value?: Cell }) => void;
  /** Throws, with all the faults, if any is listed. */
  refuseIfFaulty: () => void;
}

/** Reads a CSV, TSV or XLSX file. Faults in cells are only listed, so that the caller can add its own. */
export async function readTable<Named extends Fields>(
  path: string,
  layout: FileLayout<Named>,
  options: ReadingOptions,
) {
  const fields: Fields = layout.fields;
  const profile = await profileOf(options, Object.keys(fields));
  const faults = createFaultList(path);
  const { lineNumbers, totals, separator, columns: found } = await gather(path, layout, profile, faults);
  const inFile = new Map(found.map(({ name, heading, store }) => [name, { heading, ...store.finish() }]));
  const { length } = lineNumbers;

  const columns = mapValues(fields, (field, name) => {
    const gathered = inFile.get(name) ?? { heading: name, cells: [profile.set[name] ?? ''], codeAt: () => 0 };
    return readColumn(
      { ...gathered, isInFile: inFile.has(name) },
      field,
      { ...profile, separator },
      profile.alias[name],
    );
  });
  const table: Table<Fields> = {
    length,
    columns,
    lineOf: (row) => lineNumbers[row]!,
    has: (name) => inFile.has(name) || name in profile.set,
    fault: (row, cause, { column, value = column?.cellAt(row) ?? '' }) =>
      faults.add({ cause, column: column?.heading, line: lineNumbers[row]!, value }),
    refuseIfFaulty: () => faults.refuseIfAny(),
  };

  for (const column of Object.values(columns)) {
    if (!column.values.some((value) => value instanceof Unreadable)) continue;
    for (let row = 0; row < length; row++) {
      const value = column.values[column.codeAt(row)];
      if (value instanceof Unreadable) table.fault(row, value.cause, { column });
    }
  }
  const currency = columns.currency?.values.find(isString);
  const fewestPlaces = currency ? minorDigits(currency) : USUAL_MINOR_DIGITS;
  for (const [name, stated] of Object.entries(groupBy(totals, (total) => total.name))) {
    checkTotals(columns[name] as Column<WrittenNumber>, stated, { length, faults, fewestPlaces });
  }
  return table as Table<Named>;
}
