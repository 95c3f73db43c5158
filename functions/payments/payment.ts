import { pick } from 'es-toolkit';
import type { Adjustment, Payment, Statement } from '@domain/calls/payments';
import { isOutstanding, type PaymentState } from '@domain/payments';

type StatementFacts = Omit<Statement, 'paymentId'>;

/** A payment as the member's ledger holds it. */
export interface PaymentRecord {
  id: string;
  ref: string;
  state: PaymentState;
  /** The day that it reached its state. Null while it is scheduled. */
  movedOn: string | null;
  failureReason: string | null;
  dueDate: string;
  currency: string;
  amountCents: number;
  /** Copies, as the statements of a failed payment can be withdrawn. */
  statements: StatementFacts[];
  adjustments: Adjustment[];
}

export const statementFacts = (statement: StatementFacts): StatementFacts =>
  pick(statement, ['id', 'ref', 'periodStart', 'periodEnd', 'currency', 'totalCents']);

const holdsStatements = ({ state }: PaymentRecord) => state !== 'failed';

/** The payment that a statement is in. One that has failed lets its statements go. */
export const paymentHolding = (payments: readonly PaymentRecord[], statementId: string) =>
  payments.find(
    (payment) => holdsStatements(payment) && payment.statements.some(({ id }) => id === statementId),
  );

/** The same for every statement at once, by its id. */
export const paymentsByStatement = (payments: readonly PaymentRecord[]) =>
  new Map(
    payments.filter(holdsStatements).flatMap((payment) => payment.statements.map(({ id }) => [id, payment])),
  );

/** Those that have been paid, the earliest first. */
export const paidPayments = (payments: readonly PaymentRecord[]) =>
  payments
    .flatMap((payment) =>
      payment.state === 'paid' && payment.movedOn ? { ...payment, paidAt: payment.movedOn } : [],
    )
    .sort((a, b) => a.paidAt.localeCompare(b.paidAt));

export const describePayment = (payment: PaymentRecord, today: string): Payment => ({
  ...pick(payment, ['id', 'ref', 'state', 'dueDate', 'currency', 'amountCents', 'failureReason']),
  isOverdue: isOutstanding(payment) && payment.dueDate < today,
  paidAt: payment.state === 'paid' ? payment.movedOn : null,
});
