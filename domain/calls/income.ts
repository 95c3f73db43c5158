import * as z from 'zod';
import { defineCall, fileAnswerSchema } from './call';
import { dateSchema, periodInOrder } from './fields';
import { adjustmentSchema } from './payments';

const taxYearSchema = z.object({ from: dateSchema, to: dateSchema }).check(periodInOrder);

const breakdownSchema = z.object({
  grossCents: z.int(),
  adjustments: z.array(adjustmentSchema),
  netCents: z.int(),
});
export type Breakdown = z.infer<typeof breakdownSchema>;

const currencyIncomeSchema = breakdownSchema.extend({
  currency: z.string(),
  /** The earliest first. */
  payments: z.array(breakdownSchema.extend({ id: z.string(), ref: z.string(), paidAt: z.string() })),
});
export type CurrencyIncome = z.infer<typeof currencyIncomeSchema>;

const incomeSchema = z.object({
  from: z.string(),
  to: z.string(),
  currencies: z.array(currencyIncomeSchema),
});
export type Income = z.infer<typeof incomeSchema>;

/** What was paid between two dates. */
export const getIncome = defineCall({
  method: 'GET',
  path: '/income',
  input: taxYearSchema,
  output: incomeSchema,
});

export const exportIncome = defineCall({
  method: 'GET',
  path: '/income/:format',
  input: taxYearSchema.safeExtend({ format: z.enum(['pdf', 'csv']) }),
  output: fileAnswerSchema,
});
