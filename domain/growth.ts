import { range } from 'es-toolkit';
import { isWithin, monthPeriod, twoDigits, yearBefore, yearOf, yearPeriod, type Period } from './calendar';
import { amountOf } from './payments';

/** Royalties in one currency, counted on the day that they were paid. */
interface Receipt {
  paidAt: string;
  amountCents: number;
}

const paidWithin = (receipts: readonly Receipt[], period: Period) =>
  amountOf(receipts.filter(({ paidAt }) => isWithin(paidAt, period)));

const yearUpTo = (date: string): Period => ({ from: yearPeriod(yearOf(date)).from, to: date });

/** Null where there was nothing before. After corrections below zero, a rise still reads as a rise. */
export const growthPercent = (now: number, before: number) =>
  before === 0 ? null : ((now - before) * 100) / Math.abs(before);

/** This year to date against the same span of last year. */
export function growthOf(receipts: readonly Receipt[], today: string) {
  const thisYearCents = paidWithin(receipts, yearUpTo(today));
  const lastYearCents = paidWithin(receipts, yearUpTo(yearBefore(today)));
  return { thisYearCents, lastYearCents, percent: growthPercent(thisYearCents, lastYearCents) };
}

/** Twelve sums, from January. */
export const monthlySums = (receipts: readonly Receipt[], year: number) =>
  range(1, 13).map((month) => paidWithin(receipts, monthPeriod(`${year}-${twoDigits(month)}`)));
