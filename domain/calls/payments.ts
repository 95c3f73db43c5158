import * as z from 'zod';
import { PAYMENT_STATES } from '../payments';
import { defineCall, fileAnswerSchema } from './call';
import { byId, cursorField, moneySchema, pageOf } from './fields';
import { rankedSchema } from './reports';

export const paymentSchema = moneySchema.extend({
  id: z.string(),
  ref: z.string(),
  state: z.enum(PAYMENT_STATES),
  dueDate: z.string(),
  /** Still scheduled or processing after its due date. */
  isOverdue: z.boolean(),
  /** A date, as a bank's value date has no time. */
  paidAt: z.string().nullable(),
  failureReason: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const adjustmentSchema = z.object({ reason: z.string(), amountCents: z.int() });
export type Adjustment = z.infer<typeof adjustmentSchema>;

const statementSchema = z.object({
  id: z.string(),
  ref: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  currency: z.string(),
  totalCents: z.int(),
  /** The payment that it is in now, which is never a failed one. */
  paymentId: z.string().nullable(),
});
export type Statement = z.infer<typeof statementSchema>;

const growthSchema = z.object({
  currency: z.string(),
  thisYearCents: z.int(),
  lastYearCents: z.int(),
  /** Null where the app shows "New". */
  percent: z.number().nullable(),
});
export type Growth = z.infer<typeof growthSchema>;

/** Where a member's money stands. Growth, months and what is outstanding count before adjustments. */
export const balanceSchema = z.object({
  today: z.string(),
  /** Other payments that are due on the same day as the next. */
  alsoDue: z.array(paymentSchema),
  /** The latest failed payment with a statement that is still in no other. */
  failed: paymentSchema.nullable(),
  unscheduled: z.array(moneySchema.extend({ statementCount: z.int() })),
  growth: z.array(growthSchema),
  /** What was paid in each month, from January. */
  months: z.array(z.object({ currency: z.string(), thisYear: z.array(z.int()), lastYear: z.array(z.int()) })),
  /** What is in scheduled and processing payments. */
  outstanding: z.array(moneySchema),
});
export type Balance = z.infer<typeof balanceSchema>;

export const listPayments = defineCall({
  method: 'GET',
  path: '/payments',
  input: z.object(cursorField),
  output: pageOf(paymentSchema).extend({ next: paymentSchema.nullable(), ...balanceSchema.shape }),
});

const paymentDetailSchema = paymentSchema.extend({
  grossCents: z.int(),
  /** A failed payment's statement may have been withdrawn or replaced since. */
  statements: z.array(statementSchema.extend({ isWithdrawn: z.boolean() })),
  adjustments: z.array(adjustmentSchema),
});
export type PaymentDetail = z.infer<typeof paymentDetailSchema>;

export const getPayment = defineCall({
  method: 'GET',
  path: '/payments/:id',
  input: byId,
  output: paymentDetailSchema,
});

export const getPaymentPdf = defineCall({
  method: 'GET',
  path: '/payments/:id/pdf',
  input: byId,
  output: fileAnswerSchema,
});

/** The latest issued first. */
export const listOwnStatements = defineCall({
  method: 'GET',
  path: '/statements',
  input: z.object({ only: z.literal('unscheduled').optional(), ...cursorField }),
  output: pageOf(statementSchema),
});

const statementDetailSchema = statementSchema.extend({
  issuedOn: z.string(),
  lines: z.int(),
  plays: z.int(),
  streams: z.int(),
  payment: paymentSchema.nullable(),
  /** The songs, and the channels and DSPs, that earned most. `/rankings` has all of them. */
  songs: z.array(rankedSchema),
  sources: z.array(rankedSchema),
});
export type StatementDetail = z.infer<typeof statementDetailSchema>;

export const getStatement = defineCall({
  method: 'GET',
  path: '/statements/:id',
  input: byId,
  output: statementDetailSchema,
});
