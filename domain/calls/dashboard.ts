import * as z from 'zod';
import { defineCall } from './call';
import { noFields } from './fields';
import { balanceSchema, paymentSchema } from './payments';
import { rankedSchema } from './reports';
import { usageSchema } from './usages';

const dashboardSchema = balanceSchema.extend({
  nextPayment: paymentSchema.nullable(),
  /** The three that earned most in each currency, the member's usual currency first. */
  topSongs: z.array(rankedSchema.extend({ currency: z.string() })),
  /** The twelve months up to the latest usage. */
  topSongsPeriod: z.object({ from: z.string(), to: z.string() }).nullable(),
  latestUsages: z.array(usageSchema),
  songCount: z.int(),
  waitingDocumentCount: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const getDashboard = defineCall({
  method: 'GET',
  path: '/dashboard',
  input: noFields,
  output: dashboardSchema,
});
