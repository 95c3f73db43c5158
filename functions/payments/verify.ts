import { compact, isEqual } from 'es-toolkit';
import { netOf } from '@domain/payments';
import type { Ledger } from '../ledger/ledger';
import { paymentsByStatement, statementFacts, type PaymentRecord } from './payment';

/** Checks each payment against the statements, which are themselves checked against their lines. */
export function paymentDifferences({ statements, payments }: Ledger): string[] {
  const published = new Map(statements.map((statement) => [statement.id, statementFacts(statement)]));
  const holders = paymentsByStatement(payments);

  const statementFaults = (payment: PaymentRecord) =>
    payment.statements.flatMap((copy) => [
      !isEqual(copy, published.get(copy.id)) && `statement ${copy.ref} is missing or differs`,
      copy.currency !== payment.currency && `statement ${copy.ref} is in another currency`,
      holders.get(copy.id) !== payment && `statement ${copy.ref} is in another payment too`,
    ]);

  return payments.flatMap((payment) => {
    const faults = [
      payment.amountCents !== netOf(payment) && 'its amount differs from its statements and adjustments',
      ...(payment.state === 'failed' ? [] : statementFaults(payment)),
    ];
    return compact(faults).map((fault) => `Payment ${payment.ref}: ${fault}.`);
  });
}
