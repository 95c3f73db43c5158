import { sortBy } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listPayments, PaymentDetail } from '@domain/calls/payments';
import { grossOf } from '@domain/payments';
import { notFound } from '@domain/refusal';
import { today } from '../backend';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { readLedger } from '../ledger/ledger';
import { balanceOf } from './balance';
import { describePayment, paymentsByStatement } from './payment';

export async function paymentHistory(context: MemberContext, { cursor }: Received<typeof listPayments>) {
  const ledger = await readLedger(context, context.member);
  const payments = ledger.payments.map((payment) => describePayment(payment, today(context)));
  const newestFirst = sortBy(payments, [({ paidAt, dueDate }) => paidAt ?? dueDate]).reverse();
  return { ...pageFrom(newestFirst, ({ id }) => id, cursor), ...balanceOf(ledger, today(context)) };
}

export async function paymentDetail(context: MemberContext, { id }: { id: string }): Promise<PaymentDetail> {
  const { payments, statements } = await readLedger(context, context.member);
  const payment = payments.find((candidate) => candidate.id === id);
  if (!payment) throw notFound('payment');

  const holders = paymentsByStatement(payments);
  const published = new Set(statements.map((statement) => statement.id));
  return {
    ...describePayment(payment, today(context)),
    grossCents: grossOf(payment),
    statements: payment.statements.map((statement) => ({
      ...statement,
      paymentId: holders.get(statement.id)?.id ?? null,
      isWithdrawn: !published.has(statement.id),
    })),
    adjustments: payment.adjustments,
  };
}
