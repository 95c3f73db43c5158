import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listMemberPayments, MemberPayment } from '@domain/calls/office/payments';
import { grossOf } from '@domain/payments';
import { today, type Backend } from '../backend';
import { pageOfEntries } from '../ledger/references';
import type { Member } from '../members/member';
import { describePayment, type PaymentRecord } from './payment';

// Payments as the back office sees them.

/** What an operator decides about a payment, and the amount that follows from it. */
export const termsOf = (payment: PaymentRecord) => ({
  ...pick(payment, ['ref', 'dueDate', 'currency', 'amountCents', 'adjustments']),
  statementRefs: payment.statements.map(({ ref }) => ref),
});

export const registerEntry = (backend: Backend, member: Member, payment: PaymentRecord): MemberPayment => ({
  ...describePayment(payment, today(backend)),
  ...termsOf(payment),
  member: member.email,
  movedOn: payment.movedOn,
  grossCents: grossOf(payment),
});

export const paymentRegister = (backend: Backend, input: Received<typeof listMemberPayments>) =>
  pageOfEntries(backend, 'payments', input, (member, _ledger, payment) =>
    registerEntry(backend, member, payment),
  );
