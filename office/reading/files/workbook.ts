import { readFile } from 'node:fs/promises';
import { twoDigits } from '@domain/calendar';
import { Refusal } from '@domain/refusal';
import { foldText } from '@domain/text';
import { quoted } from '../faults';
import type { Cell } from '../field';
import type { HeaderFinder } from '../header';

/** A time without a date is stored as a moment of the workbook's day zero, in 1899 or 1904; 25:30 a day on. */
const HOURS_FROM_DAY_ZERO: Record<string, number> = {
  '1899-12-30': 0,
  '1899-12-31': 24,
  '1904-01-01': 0,
  '1904-01-02': 24,
};

/** Dates are stored as fractions of a day, which can fall just short of their second. */
function dateAndTime(moment: Date) {
  const text = new Date(Math.round(moment.getTime() / 1000) * 1000).toJSON() ?? '#NUM!';
  return { date: text.slice(0, 10), time: text.slice(11, 19) };
}

function toCells(rows: unknown[][]): Cell[][] {
  // In a column where every date is at midnight, no time was given.
  const hasTimes = (rows[0] ?? []).map((_, column) =>
    rows.some(({ [column]: value }) => value instanceof Date && dateAndTime(value).time !== '00:00:00'),
  );
  function toCell(value: unknown, column: number): Cell {
    if (typeof value === 'boolean') return String(value);
    if (!(value instanceof Date)) return (value ?? '') as Cell;
    const { date, time } = dateAndTime(value);
    const hours = HOURS_FROM_DAY_ZERO[date];
    if (hours !== undefined) return twoDigits(hours + parseInt(time)) + time.slice(2);
    return hasTimes[column] ? `${date} ${time}` : date;
  }
  return rows.map((row) => row.map(toCell));
}

/** The rows of the sheet that is named, or else of the only one that has the header. */
export async function readWorkbook(path: string, header: HeaderFinder, sheetName?: string) {
  const { sheetsOf } = await import('./sheets');
  const all = await sheetsOf(await readFile(path));
  const namesOf = (sheets: { sheet: string }[]) => sheets.map(({ sheet }) => quoted(sheet)).join(', ');
  const sheets = all
    .filter(({ sheet }) => sheetName === undefined || foldText(sheet) === foldText(sheetName))
    .map(({ sheet, data }) => ({ sheet, rows: toCells(data) }))
    .sort((a, b) => b.rows.length - a.rows.length);
  if (!sheets[0]) throw new Refusal('invalid', `The workbook has no such sheet, only ${namesOf(all)}.`);

  const fitting = sheets.filter(({ rows }) => header.amongRows(rows) >= 0);
  if (fitting.length > 1) {
    throw new Refusal(
      'invalid',
      `The sheets ${namesOf(fitting)} all have the columns. Choose one with --sheet.`,
    );
  }
  return (fitting[0] ?? sheets[0]).rows;
}
