import type { DateOrder, DecimalMark } from './options';

/** Text, or a spreadsheet's own number, which follows no convention. An empty cell is `''`. */
export type Cell = string | number;

export const anyHas = (cells: readonly Cell[], pattern: RegExp) =>
  cells.some((cell) => pattern.test(String(cell)));

/** Why a cell has no value, as the operator will read it. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

export interface Conventions {
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
  /** Of a text file's cells. */
  separator?: string;
}

export interface Field<Value = unknown> {
  /** Sees all of a column's distinct cells, so that it can settle their convention, before it reads any. */
  readerFor: (cells: readonly Cell[], conventions: Conventions) => (cell: Cell) => Value | Unreadable;
  required?: boolean;
  /** What a total row may hold in this field's column. It leaves the other fields empty. */
  inTotalRow?: 'sum' | 'currency';
}

export type Fields = Record<string, Field>;

/** What one kind of file holds. */
export interface FileLayout<Named extends Fields = Fields> {
  fields: Named;
  /** The file needs at least one field of each list. */
  anyOf?: readonly (readonly string[])[];
  maxLines?: number;
}

export const required = <Value>(field: Field<Value>) => ({ ...field, required: true as const });

/** A field whose cells can each be read alone. `read` gives nothing for a cell that is not what is `expected`. */
export function plainField<Value>(
  read: (text: string) => Value | null | undefined,
  expected: string,
): Field<Value> {
  const unreadable = new Unreadable(`not ${expected}`);
  return { readerFor: () => (cell) => read(String(cell)) ?? unreadable };
}
