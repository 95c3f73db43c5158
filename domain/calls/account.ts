import * as z from 'zod';
import { LOCALES } from '../locales';
import { defineCall } from './call';
import { emailSchema, nameSchema, noFields } from './fields';

export const memberRoleSchema = z.enum(['author', 'publisher']);

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: memberRoleSchema,
  locale: z.enum(LOCALES),
  partyId: z.string(),
  /** The name that party search and documents show. Only the back office sets it. */
  partyName: z.string(),
  ipiNumber: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const getAccount = defineCall({ method: 'GET', path: '/me', input: noFields, output: accountSchema });

export const updateAccount = defineCall({
  method: 'PATCH',
  path: '/me',
  input: z.strictObject({ displayName: nameSchema.optional(), locale: z.enum(LOCALES).optional() }),
  output: accountSchema,
});

/** Needs no token, and answers alike whether or not the address is a member's. */
export const requestPasswordLink = defineCall({
  method: 'POST',
  path: '/password-resets',
  input: z.object({ email: emailSchema }),
  output: noFields,
});
