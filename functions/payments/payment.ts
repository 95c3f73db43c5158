/** A payment as the member's ledger holds it. */
export interface PaymentRecord {
  id: string;
  ref: string;
  state: 'scheduled' | 'processing' | 'paid' | 'failed';
  statements: { id: string }[];
}

/** The payment that a statement is in. One that has failed lets its statements go. */
export const paymentHolding = (payments: readonly PaymentRecord[], statementId: string) =>
  payments.find(
    ({ state, statements }) => state !== 'failed' && statements.some(({ id }) => id === statementId),
  );
