import { attempt } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { screenStatement } from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import { sumExactly } from '@domain/money';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { readLedger, type Ledger, type StatementRecord } from '../ledger/ledger';
import { findMember } from '../members/member';
import { paymentHolding } from '../payments/payment';

const TOTALS = ['currency', 'lines', 'totalCents'] as const;

export function requireUnpaid({ payments }: Ledger, { id, ref }: StatementRecord) {
  const payment = paymentHolding(payments, id);
  if (!payment) return;
  const remedy =
    payment.state === 'scheduled' ? 'Cancel the payment first' : 'Correct it with a later statement';
  throw new Refusal(
    'conflict',
    `Statement ${ref} is in payment ${payment.ref} (${payment.state}). ${remedy}.`,
  );
}

export function requirePublishable(
  ledger: Ledger,
  { id, currency, magnitude }: Pick<StatementRecord, 'id' | 'currency' | 'magnitude'>,
  input: { ref: string; replace?: boolean },
  previous?: StatementRecord,
) {
  const others = ledger.statements.filter((statement) => statement !== previous);
  const twin = others.find((other) => other.id === id);
  if (twin) throw new Refusal('conflict', `These lines are already published as statement ${twin.ref}.`);
  if (previous && !input.replace) {
    const difference = previous.id === id ? 'other dates' : 'different content';
    throw new Refusal(
      'conflict',
      `Statement ${input.ref} exists with ${difference}. Use --replace to replace it.`,
    );
  }
  if (previous) requireUnpaid(ledger, previous);
  else if (ledger.statements.length >= LIMITS.statementsPerMember) {
    throw new Refusal('too_large', `A member can have at most ${LIMITS.statementsPerMember} statements.`);
  }
  // Where all of a currency's lines together stay exact, so does any report over some of them.
  sumExactly([magnitude, ...others.map((other) => (other.currency === currency ? other.magnitude : 0))]);
}

/** Takes the worst for granted: that a statement with the same totals has the same lines. */
export async function screen(backend: Backend, outline: Received<typeof screenStatement>) {
  const ledger = await readLedger(backend, await findMember(backend, outline.member));
  const lookalike = ledger.statements.find((other) =>
    TOTALS.every((total) => other[total] === outline[total]),
  );
  const previous = ledger.statements.find(({ ref }) => ref === outline.ref);
  const [refusal] = attempt(() =>
    requirePublishable(ledger, { ...outline, id: lookalike?.id ?? '' }, outline, previous),
  );
  return { isClear: !refusal };
}
