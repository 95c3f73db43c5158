import * as z from 'zod';
import { defineCall } from '../call';
import { cursorField, memberKeySchema, noFields, pageOf } from '../fields';

/** Recomputes all that is derived from a member's stored lines and songs, and lists what differs. */
export const verifyMember = defineCall({
  method: 'GET',
  path: '/members/:member/verification',
  input: z.object({ member: memberKeySchema }),
  output: z.object({
    member: z.string(),
    statements: z.int(),
    payments: z.int(),
    lines: z.int(),
    differences: z.array(z.string()),
  }),
});

/** Removes some of what has outlived its grace period. Call again while `more` is true. */
export const prune = defineCall({
  method: 'POST',
  path: '/prune',
  input: noFields,
  output: z.object({ removed: z.int(), more: z.boolean() }),
});

const auditRecordSchema = z.object({
  at: z.string(),
  operatorId: z.string(),
  operator: z.string(),
  /** The command that made the change, such as `statement publish`. */
  action: z.string(),
  memberId: z.string().nullable(),
  member: z.string().nullable(),
  details: z.record(z.string(), z.json()),
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const listAudit = defineCall({
  method: 'GET',
  path: '/audit',
  input: z.object({ member: memberKeySchema.optional(), ...cursorField }),
  output: pageOf(auditRecordSchema),
});
