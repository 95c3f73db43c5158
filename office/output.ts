import Table from 'cli-table3';
import { chunk } from 'es-toolkit';
import { centsToDecimal } from '@domain/money';

/** The library's time grows with the square of a table's length. */
const ROWS_PER_TABLE = 100;

type Cell = string | number | null;

/** Prints a command's result: for a program with `--json`, otherwise for a person. */
export function printResult({ json }: { json?: boolean }, result: unknown, readable: string) {
  console.log(json ? JSON.stringify(result) : readable);
}

/** A table with a column for each heading. The headings in `figures` are aligned right. */
export function tableOf<Row>(
  rows: readonly Row[],
  columns: Record<string, (row: Row) => Cell>,
  figures: string[] = [],
) {
  if (rows.length === 0) return 'None.';
  const head = Object.keys(columns);
  const colAligns = head.map((heading) => (figures.includes(heading) ? 'right' : 'left'));
  const tables = chunk(rows, ROWS_PER_TABLE).map((some) => {
    const table = new Table({ head, colAligns, style: { head: [], border: [], compact: true } });
    for (const row of some) table.push(Object.values(columns).map((cell) => cell(row)));
    return table.toString();
  });
  return tables.join('\n');
}

/** `1 line`, `37,647 lines`. */
export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** `1204.13 EUR`. */
export const moneyText = (cents: number, currency: string) =>
  `${centsToDecimal(cents, currency)} ${currency}`;
