import { sumExactly } from './money';

export const PAYMENT_STATES = ['scheduled', 'processing', 'paid', 'failed'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** Every way that a payment moves on. A cancelled one is removed. */
export const PAYMENT_MOVES = {
  process: { from: 'scheduled', to: 'processing' },
  pay: { from: 'processing', to: 'paid' },
  fail: { from: 'processing', to: 'failed' },
  cancel: { from: 'scheduled', to: 'cancelled' },
} as const;
export type PaymentMove = keyof typeof PAYMENT_MOVES;

/** Together they keep any sum over a member's payments exact. */
export const PAYMENT_LIMITS = {
  perMember: 2000,
  statements: 1000,
  adjustments: 20,
  adjustmentCents: 100_000_000_000,
} as const;

export const isOutstanding = ({ state }: { state: PaymentState }) =>
  state === 'scheduled' || state === 'processing';

export const amountOf = (items: readonly { amountCents: number }[]) =>
  sumExactly(items.map(({ amountCents }) => amountCents));

interface Makeup {
  statements: readonly { totalCents: number }[];
  adjustments: readonly { amountCents: number }[];
}

/** What the statements add up to, before adjustments. */
export const grossOf = ({ statements }: Pick<Makeup, 'statements'>) =>
  sumExactly(statements.map(({ totalCents }) => totalCents));

/** What the member receives. */
export const netOf = (makeup: Makeup) => sumExactly([grossOf(makeup), amountOf(makeup.adjustments)]);

/** Where there is nothing to pay, the statements wait for a later payment. */
export const isPayable = (makeup: Makeup) => netOf(makeup) > 0;
