import { listMemberPayments, movePayment } from '@domain/calls/office/payments';
import { isOutstanding, PAYMENT_MOVES, type PaymentMove } from '@domain/payments';
import { Refusal } from '@domain/refusal';
import type { OfficeClient } from '../client';
import { workThroughMembers } from '../manyMembers';
import { moneyText, printResult } from '../output';
import { refusedOutcome, reportDistribution } from './distribution';

interface MoveOptions {
  move: PaymentMove;
  /** Left out for a whole distribution. */
  member?: string;
  ref: string;
  on?: string;
  reason?: string;
  json?: boolean;
}

export async function movePayments(office: OfficeClient, options: MoveOptions) {
  const { move, ref, on, reason } = options;
  const moveFor = (member: string, { sendPatiently } = office) =>
    sendPatiently(movePayment, { member, ref, move, on, reason });

  if (options.member) {
    const payment = await moveFor(options.member);
    const { member, amountCents, currency, outcome } = payment;
    const state = `${outcome === 'unchanged' ? 'was already' : 'is now'} ${PAYMENT_MOVES[move].to}`;
    return printResult(
      options,
      payment,
      `Payment ${payment.ref} of ${moneyText(amountCents, currency)} to ${member} ${state}.`,
    );
  }

  const payments = await office.list(listMemberPayments, { ref });
  if (payments.length === 0) throw new Refusal('not_found', `No member has a payment ${ref}.`);
  const outcomes = await workThroughMembers(office, 'Updating', payments, async (payment, batching) =>
    // One that ended by itself, such as a returned transfer, stays as it is while the others move on.
    isOutstanding(payment)
      ? moveFor(payment.member, batching).catch((error) => refusedOutcome(payment, error))
      : { ...payment, outcome: `already ${payment.state}` },
  );
  reportDistribution(options, outcomes);
}
