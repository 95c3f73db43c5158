import * as z from 'zod';
import { LIMITS } from '../limits';
import { SHARE_ROLES } from '../shares';
import { defineCall } from './call';
import { pageOf } from './fields';

const partySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(SHARE_ROLES),
  ipiNumber: z.string().nullable(),
  /** Only members sign. */
  isMember: z.boolean(),
  lastUsedAt: z.string().nullable(),
});
export type Party = z.infer<typeof partySchema>;

/** The best matches by the start of a name's words or by IPI. Without `q`, those used most recently. */
export const listParties = defineCall({
  method: 'GET',
  path: '/parties',
  input: z.object({ q: z.string().max(LIMITS.reasonLength).default('') }),
  output: pageOf(partySchema),
});
