import * as z from 'zod';
import { MAX_DURATION_SEC } from '../../duration';
import { LIMITS } from '../../limits';
import { SHARE_ROLES } from '../../shares';
import { defineCall } from '../call';
import {
  cursorField,
  ipiSchema,
  isrcSchema,
  iswcSchema,
  memberKeySchema,
  nameSchema,
  pageOf,
  referenceSchema,
  tagSchema,
} from '../fields';

export const WORKS_PER_REQUEST = 2500;
export const ISRCS_PER_WORK = 500;

const importedWorkSchema = z.object({
  workCode: referenceSchema,
  title: nameSchema,
  altTitle: nameSchema.optional(),
  iswc: iswcSchema.optional(),
  isrcs: z.array(isrcSchema).max(ISRCS_PER_WORK).default([]),
  durationSec: z.int().min(1).max(MAX_DURATION_SEC).optional(),
  language: nameSchema.optional(),
  genre: nameSchema.optional(),
  /** The member's first tags: album, genre and year. */
  tags: z.array(tagSchema).max(25).default([]),
  shares: z
    .array(
      z.object({
        name: nameSchema,
        ipiNumber: ipiSchema.optional(),
        role: z.enum(SHARE_ROLES),
        percent: z.number(),
      }),
    )
    .min(1)
    .max(LIMITS.partiesPerSong * SHARE_ROLES.length),
});
export type ImportedWork = z.output<typeof importedWorkSchema>;

export const importWorks = defineCall({
  method: 'POST',
  path: '/members/:member/works',
  input: z.object({
    member: memberKeySchema,
    works: z.array(importedWorkSchema).min(1).max(WORKS_PER_REQUEST),
    dryRun: z.boolean().default(false),
  }),
  output: z.object({
    added: z.int(),
    updated: z.int(),
    unchanged: z.int(),
    addedBytes: z.int(),
    /** The repertoire's size before these works. */
    held: z.object({ songs: z.int(), bytes: z.int() }),
  }),
});

const workIdentitySchema = z.object({
  id: z.string(),
  title: z.string(),
  altTitle: z.string().nullable(),
  workCode: z.string(),
  iswc: z.string().nullable(),
  isrcs: z.array(z.string()),
});
export type WorkIdentity = z.infer<typeof workIdentitySchema>;

/** What a statement's lines are matched against, `WORKS_PER_REQUEST` a page. */
export const listWorks = defineCall({
  method: 'GET',
  path: '/members/:member/works',
  input: z.object({ member: memberKeySchema, ...cursorField }),
  output: pageOf(workIdentitySchema),
});
