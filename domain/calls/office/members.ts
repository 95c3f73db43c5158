import { z } from 'zod';
import { LOCALES } from '../../locales';
import { memberRoleSchema } from '../account';
import { defineCall } from '../call';
import { emailSchema, ipiSchema, nameSchema } from '../fields';

const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: memberRoleSchema,
  partyId: z.string(),
  ipiNumber: z.string().nullable(),
  disabled: z.boolean(),
});

export const addMember = defineCall({
  method: 'POST',
  path: '/members',
  input: z.object({
    email: emailSchema,
    name: nameSchema,
    role: memberRoleSchema,
    ipiNumber: ipiSchema.optional(),
    locale: z.enum(LOCALES).default('en'),
  }),
  output: memberSchema,
});
