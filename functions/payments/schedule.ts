import { isEqual, sortBy, uniq } from 'es-toolkit';
import type { Answer, Received } from '@domain/calls/call';
import type { schedulePayment } from '@domain/calls/office/payments';
import { centsToDecimal } from '@domain/money';
import { isPayable, netOf, PAYMENT_LIMITS } from '@domain/payments';
import { Refusal } from '@domain/refusal';
import type { OfficeContext } from '../http/callers';
import { changeLedger } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { findMember, type Member } from '../members/member';
import { statementUnder } from '../statements/published';
import { digestOf } from '../storage/digest';
import { recordAudit } from '../upkeep/audit';
import { paymentsByStatement, statementFacts, type PaymentRecord } from './payment';
import { registerEntry, termsOf } from './register';

type Order = Received<typeof schedulePayment>;

function drawUp(
  member: Member,
  ledger: Ledger,
  { ref, dueDate, statementRefs, adjustments }: Order,
): PaymentRecord {
  const named = statementRefs.map((statementRef) =>
    statementFacts(statementUnder(member, ledger, statementRef)),
  );
  const statements = sortBy(named, ['periodStart', 'ref']);
  const currencies = uniq(statements.map(({ currency }) => currency));
  if (currencies.length > 1) {
    const mixed = currencies.join(' and ');
    throw new Refusal('invalid', `A payment is in one currency, and these statements are in ${mixed}.`);
  }
  return {
    id: digestOf(member.id, ref),
    ref,
    state: 'scheduled',
    movedOn: null,
    failureReason: null,
    dueDate,
    currency: currencies[0]!,
    amountCents: netOf({ statements, adjustments }),
    statements,
    adjustments,
  };
}

function requireSchedulable(payment: PaymentRecord, others: readonly PaymentRecord[]) {
  const holders = paymentsByStatement(others);
  for (const { id, ref } of payment.statements) {
    const holder = holders.get(id);
    if (holder) {
      throw new Refusal(
        'conflict',
        `Statement ${ref} is already in payment ${holder.ref} (${holder.state}).`,
      );
    }
  }
  if (!isPayable(payment)) {
    const amount = `${centsToDecimal(payment.amountCents, payment.currency)} ${payment.currency}`;
    throw new Refusal(
      'invalid',
      `A payment must be positive, and this one would be ${amount}. Its statements wait for a later one.`,
    );
  }
  if (others.length >= PAYMENT_LIMITS.perMember) {
    throw new Refusal('too_large', `A member can have at most ${PAYMENT_LIMITS.perMember} payments.`);
  }
}

export async function schedule(context: OfficeContext, order: Order) {
  const member = await findMember(context, order.member);
  return changeLedger<Answer<typeof schedulePayment>>(context, member, (ledger) => {
    const payment = drawUp(member, ledger, order);
    const previous = ledger.payments.find(({ ref }) => ref === order.ref);
    if (previous?.state === 'failed') {
      throw new Refusal(
        'conflict',
        `Payment ${order.ref} has failed. Schedule its statements under a new reference.`,
      );
    }
    if (previous && isEqual(termsOf(previous), termsOf(payment))) {
      return { answer: { ...registerEntry(context, member, previous), outcome: 'unchanged' } };
    }
    if (previous && previous.state !== 'scheduled') {
      throw new Refusal(
        'conflict',
        `Payment ${order.ref} is ${previous.state}, so it can no longer be replaced.`,
      );
    }
    if (previous && !order.replace) {
      throw new Refusal(
        'conflict',
        `Payment ${order.ref} exists with other terms. Use --replace to replace it.`,
      );
    }
    const others = ledger.payments.filter((other) => other !== previous);
    requireSchedulable(payment, others);

    const details = { ...termsOf(payment), replaced: previous ? termsOf(previous) : null };
    return {
      answer: { ...registerEntry(context, member, payment), outcome: previous ? 'replaced' : 'scheduled' },
      entries: order.dryRun ? undefined : { payments: [...others, payment] },
      alongside: (writer) => recordAudit(context, writer, { action: 'payment schedule', member, details }),
    };
  });
}
