import { range } from 'es-toolkit';
import { isWithin, monthPeriod, twoDigits, yearBefore, yearOf, yearPeriod, type Period } from './calendar';
import { amountOf } from './payments';

/** Royalties in one currency, counted on the day that they were paid. */
export interface Receipt {
  paidAt: string;
  amountCents: number;
}

export const growthPercent = (receipts: readonly Receipt[], period: Period) =>
  amountOf(receipts.filter(({ paidAt }) => isWithin(paidAt, period)));

const yearUpTo = (date: string): Period => ({ from: yearPeriod(yearOf(date)).from, to: date });

/** This year to date against the same span of last year. Without anything last year there is no percentage. */
export function growthOf(receipts: readonly Receipt[], today: string) {
  const thisYearCents = growthPercent(receipts, yearUpTo(today));
  const lastYearCents = growthPercent(receipts, yearUpTo(yearBefore(today)));
  // After a year of corrections below zero, a rise must still read as a rise.
  const percent =
    lastYearCents === 0 ? null : ((thisYearCents - lastYearCents) * 100) / Math.abs(lastYearCents);
  return { thisYearCents, lastYearCents, percent };
}

/** Twelve sums, from January. */
export const monthlySums = (receipts: readonly Receipt[], year: number) =>
  range(1, 13).map((month) => growthPercent(receipts, monthPeriod(`${year}-${twoDigits(month)}`)));
