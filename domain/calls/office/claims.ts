import * as z from 'zod';
import { CLAIM_STATUSES, CLAIM_VERDICTS } from '../../claims';
import { defineCall } from '../call';
import { claimSchema } from '../claims';
import { byId, cursorField, memberKeySchema, pageOf, reasonSchema } from '../fields';

/** `member` is the claimant's e-mail address. */
const societyClaimSchema = claimSchema.extend({ member: z.string(), workCode: z.string() });

/** Newest first. */
export const listSocietyClaims = defineCall({
  method: 'GET',
  path: '/claims',
  input: z.object({
    member: memberKeySchema.optional(),
    status: z.enum(CLAIM_STATUSES).optional(),
    ...cursorField,
  }),
  output: pageOf(societyClaimSchema),
});

/** The same answer again changes nothing, and a different one needs `replace`. */
export const answerClaim = defineCall({
  method: 'POST',
  path: '/claims/:id/answer',
  input: byId.extend({
    status: z.enum(CLAIM_VERDICTS),
    answer: reasonSchema,
    replace: z.boolean().default(false),
  }),
  output: societyClaimSchema,
});
