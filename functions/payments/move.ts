import type { Answer, Received } from '@domain/calls/call';
import type { movePayment } from '@domain/calls/office/payments';
import { PAYMENT_MOVES } from '@domain/payments';
import { Refusal } from '@domain/refusal';
import { today } from '../backend';
import type { OfficeContext } from '../http/callers';
import { changeLedger } from '../ledger/change';
import { queueMail } from '../mail/queue';
import { findMember } from '../members/member';
import { recordAudit } from '../upkeep/audit';
import { PAYMENT_LETTERS } from './letters';
import type { PaymentRecord } from './payment';
import { registerEntry, termsOf } from './register';

type Order = Received<typeof movePayment>;

/** What was left to its default is no difference, so a repeat on a later day is still a repeat. */
const isRepeat = ({ state, movedOn, failureReason }: PaymentRecord, { move, on, reason }: Order) =>
  state === PAYMENT_MOVES[move].to &&
  (!on || on === movedOn) &&
  (!reason || state !== 'failed' || reason === failureReason);

function requireMovable({ ref, state, movedOn }: PaymentRecord, { move }: Order) {
  const { from, to } = PAYMENT_MOVES[move];
  if (state === from) return;
  const standing = movedOn ? `was marked as ${state} on ${movedOn}` : `is ${state}`;
  throw new Refusal('conflict', `Payment ${ref} ${standing}. Only a ${from} payment can become ${to}.`);
}

export async function moveOn(context: OfficeContext, order: Order) {
  const { ref, move, on = today(context), reason = null } = order;
  if (on > today(context))
    throw new Refusal('invalid', `on: must not be after today, ${today(context)} in UTC`);
  const member = await findMember(context, order.member);

  return changeLedger<Answer<typeof movePayment>>(context, member, ({ payments }) => {
    const payment = payments.find((candidate) => candidate.ref === ref);
    if (!payment)
      throw new Refusal('not_found', `${member.email} has no payment ${ref}, or it was cancelled.`);
    if (isRepeat(payment, order)) {
      return { answer: { ...registerEntry(context, member, payment), outcome: 'unchanged' } };
    }
    requireMovable(payment, order);

    const { to } = PAYMENT_MOVES[move];
    const failureReason = to === 'failed' ? reason : null;
    const moved = to === 'cancelled' ? null : { ...payment, state: to, movedOn: on, failureReason };
    return {
      answer: { ...registerEntry(context, member, moved ?? payment), outcome: to },
      entries: { payments: payments.flatMap((other) => (other === payment ? (moved ?? []) : other)) },
      alongside(writer) {
        const details = { ...termsOf(payment), on, reason };
        recordAudit(context, writer, { action: `payment ${move}`, member, details });
        const letter = PAYMENT_LETTERS[move];
        if (letter) queueMail(context, writer, { to: member, letter, facts: details });
      },
    };
  });
}
