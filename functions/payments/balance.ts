import { groupBy, orderBy, sortBy } from 'es-toolkit';
import { yearOf } from '@domain/calendar';
import type { Balance, Payment } from '@domain/calls/payments';
import { growthOf, monthlySums } from '@domain/growth';
import { grossOf, isOutstanding } from '@domain/payments';
import type { Ledger } from '../ledger/ledger';
import { describePayment, paidPayments, paymentsByStatement, type PaymentRecord } from './payment';

/** Currencies are never added together. The one with most entries, a member's usual one, comes first. */
export const byCurrency = <Entry extends { currency: string }>(entries: readonly Entry[]) =>
  orderBy(
    Object.entries(groupBy(entries, ({ currency }) => currency)),
    [([, own]) => own.length, ([currency]) => currency],
    ['desc', 'asc'],
  );

function yearOnYear(payments: readonly PaymentRecord[], today: string) {
  const year = yearOf(today);
  const recent = paidPayments(payments).filter(({ paidAt }) => yearOf(paidAt) >= year - 1);
  const accounts = byCurrency([...recent, ...payments.filter(isOutstanding)]).map(([currency, own]) => ({
    currency,
    receipts: paidPayments(own).map((payment) => ({ paidAt: payment.paidAt, amountCents: grossOf(payment) })),
  }));
  return {
    growth: accounts.map(({ currency, receipts }) => ({ currency, ...growthOf(receipts, today) })),
    months: accounts.map(({ currency, receipts }) => ({
      currency,
      thisYear: monthlySums(receipts, year),
      lastYear: monthlySums(receipts, year - 1),
    })),
  };
}

export function balanceOf(
  { statements, payments }: Ledger,
  today: string,
): Balance & { next: Payment | null } {
  const outstanding = sortBy(payments.filter(isOutstanding), ['dueDate']);
  const [next = null, ...later] = outstanding.map((payment) => describePayment(payment, today));
  const holders = paymentsByStatement(payments);
  const unscheduled = statements.filter(({ id }) => !holders.has(id));
  // By reference, as a statement that was corrected since has another id.
  const unscheduledRefs = new Set(unscheduled.map(({ ref }) => ref));
  const failed = payments.findLast((payment) =>
    payment.statements.some(({ ref }) => unscheduledRefs.has(ref)),
  );

  return {
    today,
    next,
    alsoDue: later.filter(({ dueDate }) => dueDate === next?.dueDate),
    failed: failed ? describePayment(failed, today) : null,
    unscheduled: byCurrency(unscheduled).map(([currency, own]) => ({
      currency,
      amountCents: grossOf({ statements: own }),
      statementCount: own.length,
    })),
    outstanding: byCurrency(outstanding.flatMap((payment) => payment.statements)).map(([currency, own]) => ({
      currency,
      amountCents: grossOf({ statements: own }),
    })),
    ...yearOnYear(payments, today),
  };
}
