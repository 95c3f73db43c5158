import * as z from 'zod';
import { monthOf } from '../calendar';
import { CLAIM_STATUSES } from '../claims';
import { isPlayedAt } from '../playTime';
import { defineCall } from './call';
import { countrySchema, cursorField, idSchema, nameSchema, pageOf } from './fields';
import { usageSchema } from './usages';

/** A radio or TV play as the member heard it. */
export const heardPlaySchema = z.object({
  songId: idSchema,
  channel: nameSchema,
  country: countrySchema,
  playedAt: z
    .string()
    .refine(
      (text) => isPlayedAt(text) && text !== monthOf(text),
      'must be a time such as 2026-03-04T21:14, or its date alone',
    ),
});
export type HeardPlay = z.output<typeof heardPlaySchema>;

export const claimSchema = heardPlaySchema.extend({
  id: z.string(),
  songTitle: z.string(),
  status: z.enum(CLAIM_STATUSES),
  createdAt: z.string(),
  answer: z.string().nullable(),
  answeredAt: z.string().nullable(),
});
export type Claim = z.output<typeof claimSchema>;

/** The reported plays that could be this one, the likeliest first. */
export const listMatchingPlays = defineCall({
  method: 'GET',
  path: '/claims/matches',
  input: heardPlaySchema,
  output: z.object({ items: z.array(usageSchema) }),
});

/** The same play again answers with the claim that it already has. */
export const fileClaim = defineCall({
  method: 'POST',
  path: '/claims',
  input: heardPlaySchema,
  output: claimSchema,
});

/** Newest first. */
export const listClaims = defineCall({
  method: 'GET',
  path: '/claims',
  input: z.object(cursorField),
  output: pageOf(claimSchema),
});
