import { memoize } from 'es-toolkit';

// Dates (`2026-03-31`), months (`2026-03`) and quarters (`2026-Q1`) are text, so no time zone can shift them.

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;
const CODE_OF_ZERO = '0'.charCodeAt(0);

/** Both ends are included. */
export interface Period {
  from: string;
  to: string;
}

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The date in UTC, which is the server's today. */
export const dateOf = (moment: Date) => moment.toISOString().slice(0, 10);

/** The number in a stretch of a date, or 0 past its end. It makes no string, as every line's time comes through it. */
export function digitsIn(date: string, start: number, end: number) {
  let number = 0;
  for (let at = start; at < Math.min(end, date.length); at++)
    number = number * 10 + date.charCodeAt(at) - CODE_OF_ZERO;
  return number;
}

export const yearOf = (date: string) => digitsIn(date, 0, 4);

export const monthOf = (date: string) => date.slice(0, 7);

/** Months since January of the first year. */
export const monthNumber = (date: string) => (yearOf(date) - FIRST_YEAR) * 12 + digitsIn(date, 5, 7) - 1;

export const monthAt = memoize((number: number) => monthOf(dateOf(new Date(Date.UTC(FIRST_YEAR, number)))));

export const shiftMonth = (month: string, by: number) => monthAt(monthNumber(month) + by);

export const quarterOf = (date: string) => `${yearOf(date)}-Q${Math.ceil(digitsIn(date, 5, 7) / 3)}`;

const lastDayOf = (month: string) => dateOf(new Date(Date.UTC(FIRST_YEAR, monthNumber(month) + 1, 0)));

/** The given number of whole months, starting with `month`. */
export const monthPeriod = (month: string, months = 1): Period => ({
  from: `${month}-01`,
  to: lastDayOf(shiftMonth(month, months - 1)),
});

export const quarterPeriod = (quarter: string) =>
  monthPeriod(`${yearOf(quarter)}-${twoDigits(Number(quarter.slice(6)) * 3 - 2)}`, 3);

export const yearPeriod = (year: number) => monthPeriod(`${year}-01`, 12);

export const ALL_TIME: Period = { from: yearPeriod(FIRST_YEAR).from, to: yearPeriod(LAST_YEAR).to };

export const shiftQuarter = (quarter: string, by: number) =>
  quarterOf(shiftMonth(quarterPeriod(quarter).from, by * 3));

/** The same day a year earlier; 29 February gives 28 February. */
export const yearBefore = (date: string) => `${yearOf(date) - 1}${date.slice(4).replace('-02-29', '-02-28')}`;

/** The same period a year earlier. One that ends with February still does, in a leap year too. */
export function periodYearBefore({ from, to }: Period): Period {
  const endsWithMonth = to === lastDayOf(to);
  return { from: yearBefore(from), to: endsWithMonth ? lastDayOf(yearBefore(to)) : yearBefore(to) };
}

export const isWithin = (date: string, { from, to }: Period) => date >= from && date <= to;

/** The days that two overlapping periods share. */
export const overlapOf = (a: Period, b: Period): Period => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});
