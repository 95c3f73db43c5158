import * as z from 'zod';
import { LOCALES } from '../../locales';
import { memberRoleSchema } from '../account';
import { defineCall } from '../call';
import { cursorField, emailSchema, ipiSchema, memberKeySchema, nameSchema, pageOf } from '../fields';

const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: memberRoleSchema,
  partyId: z.string(),
  ipiNumber: z.string().nullable(),
  locale: z.enum(LOCALES),
  disabled: z.boolean(),
});
export type MemberEntry = z.infer<typeof memberSchema>;

/** Deletes an account that someone else made under the address. A member's or an operator's never is. */
const replaceAccount = z.boolean().default(false);

/** Mails an invitation. The same details again change nothing. */
export const addMember = defineCall({
  method: 'POST',
  path: '/members',
  input: z.object({
    email: emailSchema,
    name: nameSchema,
    role: memberRoleSchema,
    ipiNumber: ipiSchema.optional(),
    locale: z.enum(LOCALES).default('en'),
    replaceAccount,
  }),
  output: memberSchema.extend({ outcome: z.enum(['added', 'unchanged']) }),
});

/** In the order of their addresses. */
export const listMembers = defineCall({
  method: 'GET',
  path: '/members',
  input: z.object(cursorField),
  output: pageOf(memberSchema),
});

/** Changes the fields that are given. A new address ends the old password, sign-ins and password links. */
export const updateMember = defineCall({
  method: 'PATCH',
  path: '/members/:member',
  input: z.strictObject({
    member: memberKeySchema,
    email: emailSchema.optional(),
    name: nameSchema.optional(),
    role: memberRoleSchema.optional(),
    ipiNumber: ipiSchema.nullable().optional(),
    locale: z.enum(LOCALES).optional(),
    disabled: z.boolean().optional(),
    replaceAccount,
  }),
  output: memberSchema.extend({ outcome: z.enum(['updated', 'unchanged']) }),
});
