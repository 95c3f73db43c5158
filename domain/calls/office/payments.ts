import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { PAYMENT_LIMITS, PAYMENT_MOVES, type PaymentMove } from '../../payments';
import { defineCall } from '../call';
import {
  cursorField,
  dateSchema,
  memberKeySchema,
  nameSchema,
  pageOf,
  reasonSchema,
  referenceSchema,
} from '../fields';
import { adjustmentSchema, paymentSchema } from '../payments';

const memberPaymentSchema = paymentSchema.extend({
  /** The member's e-mail address. */
  member: z.string(),
  /** The day that it reached its state. Null while it is scheduled. */
  movedOn: z.string().nullable(),
  grossCents: z.int(),
  statementRefs: z.array(z.string()),
  adjustments: z.array(adjustmentSchema),
});
export type MemberPayment = z.infer<typeof memberPaymentSchema>;

const paymentKeySchema = z.object({ member: memberKeySchema, ref: referenceSchema });

const newAdjustmentSchema = z.object({
  reason: nameSchema,
  /** Below zero for a deduction. */
  amountCents: z.int().min(-PAYMENT_LIMITS.adjustmentCents).max(PAYMENT_LIMITS.adjustmentCents),
});

const atMost = (things: 'statements' | 'adjustments') =>
  [PAYMENT_LIMITS[things], `a payment can have at most ${PAYMENT_LIMITS[things]} ${things}`] as const;

export const schedulePayment = defineCall({
  method: 'POST',
  path: '/members/:member/payments',
  input: paymentKeySchema.extend({
    dueDate: dateSchema,
    statementRefs: z
      .array(referenceSchema)
      .min(1)
      .max(...atMost('statements'))
      .overwrite(uniq),
    adjustments: z
      .array(newAdjustmentSchema)
      .max(...atMost('adjustments'))
      .default([]),
    /** Whether it may replace a payment with this reference that is still scheduled. */
    replace: z.boolean().default(true),
    /** Answers or refuses as it would, and changes nothing. */
    dryRun: z.boolean().default(false),
  }),
  output: memberPaymentSchema.extend({ outcome: z.enum(['scheduled', 'replaced', 'unchanged']) }),
});

export const movePayment = defineCall({
  method: 'POST',
  path: '/members/:member/payment-moves',
  input: paymentKeySchema.extend({
    move: z.enum(Object.keys(PAYMENT_MOVES) as PaymentMove[]),
    /** Today, unless it is given. */
    on: dateSchema.optional(),
    /** Goes into the audit record. The member sees that of a failure. */
    reason: reasonSchema.optional(),
  }),
  output: memberPaymentSchema.extend({
    outcome: z.enum(['processing', 'paid', 'failed', 'cancelled', 'unchanged']),
  }),
});

/** A member's payments, or every member's under one reference: a distribution. Pages go by member. */
export const listMemberPayments = defineCall({
  method: 'GET',
  path: '/payments',
  input: paymentKeySchema.partial().extend(cursorField),
  output: pageOf(memberPaymentSchema),
});
