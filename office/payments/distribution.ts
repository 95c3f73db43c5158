import { groupBy } from 'es-toolkit';
import type { Money } from '@domain/calls/fields';
import { amountOf } from '@domain/payments';
import { OfficeError } from '../client';
import { counted, moneyText, printResult, tableOf } from '../output';

/** Any other failure is not about one member, and ends the run. */
const MEMBERS_OWN_FAULTS = ['invalid', 'conflict', 'not_found', 'too_large'];

/** What became of one member's payment. */
interface PaymentOutcome extends Money {
  member: string;
  outcome: string;
  cause?: string;
}

/** One member's refusal holds up no other member's payment. */
export function refusedOutcome(
  { member, currency, amountCents }: Omit<PaymentOutcome, 'outcome'>,
  error: unknown,
) {
  if (!(error instanceof OfficeError && MEMBERS_OWN_FAULTS.includes(error.code))) throw error;
  return { member, currency, amountCents, outcome: 'refused', cause: error.message };
}

/** Prints the totals of each outcome, and fails where any payment was refused. */
export function reportDistribution(
  options: { json?: boolean; dryRun?: boolean },
  payments: PaymentOutcome[],
) {
  const totals = tableOf(
    Object.values(groupBy(payments, ({ outcome, currency }) => outcome + currency)),
    {
      [options.dryRun ? 'Would be' : 'Outcome']: ([first]) => first!.outcome,
      Payments: (group) => group.length,
      Net: (group) => moneyText(amountOf(group), group[0]!.currency),
    },
    ['Payments', 'Net'],
  );
  const causes = payments.flatMap(({ member, outcome, cause }) =>
    cause ? `${member}, ${outcome}: ${cause}` : [],
  );
  const report = [totals, ...causes].join('\n');
  const refused = payments.filter(({ outcome }) => outcome === 'refused');
  if (refused.length === 0) return printResult(options, { payments }, report);

  const advice = `${counted(refused.length, 'payment')} refused. Mend the cause and run this again.`;
  throw new OfficeError('conflict', `${report}\n${advice}`, { payments });
}
