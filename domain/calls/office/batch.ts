import * as z from 'zod';
import { defineCall, errorAnswerSchema, type Call } from '../call';

export const CALLS_PER_BATCH = 16;

export const callName = ({ method, path }: Call) => `${method} ${path}`;

/** Makes one call for several members. Each input has the path's fields too, and succeeds or fails by itself. */
export const sendBatch = defineCall({
  method: 'POST',
  path: '/batch',
  input: z.object({ call: z.string(), inputs: z.array(z.unknown()).min(1).max(CALLS_PER_BATCH) }),
  output: z.object({
    /** In the order of the inputs. One that has neither was too large for a batch, and must be asked for alone. */
    outcomes: z.array(z.object({ answer: z.unknown().optional(), error: errorAnswerSchema.optional() })),
  }),
});
