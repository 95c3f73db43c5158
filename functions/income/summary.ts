import { groupBy } from 'es-toolkit';
import { isWithin, type Period } from '@domain/calendar';
import type { Income } from '@domain/calls/income';
import type { Adjustment } from '@domain/calls/payments';
import { sumExactly } from '@domain/money';
import { amountOf, grossOf } from '@domain/payments';
import type { MemberContext } from '../http/callers';
import { readLedger } from '../ledger/ledger';
import { byCurrency } from '../payments/balance';
import { paidPayments } from '../payments/payment';

/** One sum for each reason, whatever its letter case. */
function sumByReason(adjustments: readonly Adjustment[]): Adjustment[] {
  const groups = Object.values(groupBy(adjustments, ({ reason }) => reason.toUpperCase()));
  return groups.map((group) => ({ reason: group[0]!.reason, amountCents: amountOf(group) }));
}

export async function incomeSummary(context: MemberContext, { from, to }: Period): Promise<Income> {
  const paid = paidPayments((await readLedger(context, context.member)).payments);
  const inPeriod = paid.filter(({ paidAt }) => isWithin(paidAt, { from, to }));
  return {
    from,
    to,
    currencies: byCurrency(inPeriod).map(([currency, payments]) => ({
      currency,
      grossCents: sumExactly(payments.map(grossOf)),
      adjustments: sumByReason(payments.flatMap(({ adjustments }) => adjustments)),
      netCents: amountOf(payments),
      payments: payments.map((payment) => {
        const { id, ref, paidAt, adjustments, amountCents } = payment;
        return { id, ref, paidAt, grossCents: grossOf(payment), adjustments, netCents: amountCents };
      }),
    })),
  };
}
