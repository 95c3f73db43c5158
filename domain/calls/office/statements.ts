import { z } from 'zod';
import { LIMITS } from '../../limits';
import { isPlayedAt } from '../../playTime';
import { CHANNEL_TYPES } from '../../usage';
import { defineCall } from '../call';
import {
  countrySchema,
  currencySchema,
  cursorField,
  dateSchema,
  idSchema,
  memberKeySchema,
  nameSchema,
  pageOf,
  periodInOrder,
  referenceSchema,
} from '../fields';

const sourceSchema = z
  .object({
    channelType: z.enum(CHANNEL_TYPES),
    channel: nameSchema,
    show: nameSchema.nullable().default(null),
    dsp: nameSchema.nullable().default(null),
    country: countrySchema,
  })
  .refine(({ channelType, dsp }) => channelType !== 'stream' || dsp !== null, 'a stream needs its DSP');
/** Where a song was played or streamed. */
export type Source = z.output<typeof sourceSchema>;

const column = <Cell extends z.ZodType>(cell: Cell) => z.array(cell).min(1).max(LIMITS.linesPerPart);

/** Some of a statement's lines, in any order, as columns. `song` and `source` index the two lists above them. */
const statementPartSchema = z
  .object({
    songIds: column(idSchema),
    sources: column(sourceSchema),
    song: column(z.int().min(0)),
    source: column(z.int().min(0)),
    playedAt: column(z.string().refine(isPlayedAt, 'must be like 2026-03-04T21:14, 2026-03-04 or 2026-03')),
    /** The plays or streams that the line adds, which for a correction is none or fewer. */
    count: column(z.int().min(-LIMITS.countPerLine).max(LIMITS.countPerLine)),
    micros: column(z.int()),
  })
  .refine(
    ({ song, source, playedAt, count, micros }) =>
      [source, playedAt, count, micros].every((cells) => cells.length === song.length),
    'the columns must have the same length',
  )
  .refine(
    ({ song, songIds, source, sources }) =>
      song.every((index) => index < songIds.length) && source.every((index) => index < sources.length),
    'a line names a song or source that the part does not list',
  );
export type StatementPart = z.output<typeof statementPartSchema>;

const publishedSchema = z.object({
  id: z.string(),
  /** The member's e-mail address. */
  member: z.string(),
  ref: z.string(),
  lines: z.int(),
  currency: z.string(),
  totalCents: z.int(),
  periodStart: z.string(),
  periodEnd: z.string(),
  issuedOn: z.string(),
  paymentRef: z.string().nullable(),
});
export type PublishedStatement = z.infer<typeof publishedSchema>;

const statementKeySchema = z.object({ member: memberKeySchema, ref: referenceSchema });

/** Sends a part of a large statement ahead of it. Nothing shows until the statement is published. */
export const uploadStatementPart = defineCall({
  method: 'POST',
  path: '/members/:member/statement-parts',
  input: z.object({ member: memberKeySchema, part: statementPartSchema }),
  output: z.object({ partId: z.string() }),
});

export const publishStatement = defineCall({
  method: 'POST',
  path: '/members/:member/statements',
  input: statementKeySchema.extend({
    currency: currencySchema,
    period: z.object({ from: dateSchema, to: dateSchema }).check(periodInOrder).optional(),
    issuedOn: dateSchema.optional(),
    replace: z.boolean().default(false),
    /** Answers as it would, and changes nothing. */
    dryRun: z.boolean().default(false),
    /** The parts that were sent ahead. */
    partIds: z.array(idSchema).max(1000).default([]),
    /** The remaining lines: all of them, for a small statement. */
    part: statementPartSchema.optional(),
  }),
  output: publishedSchema.extend({ outcome: z.enum(['published', 'replaced', 'unchanged']) }),
});

export const withdrawStatement = defineCall({
  method: 'DELETE',
  path: '/members/:member/statements',
  input: statementKeySchema,
  output: publishedSchema,
});

/** A member's statements, or every member's under one reference: a distribution. Pages go by member. */
export const listStatements = defineCall({
  method: 'GET',
  path: '/statements',
  input: statementKeySchema.partial().extend(cursorField),
  output: pageOf(publishedSchema),
});

/** A statement as CSV, a piece a call. The pieces, joined as they are, make the file. */
export const exportStatement = defineCall({
  method: 'GET',
  path: '/members/:member/statement-export',
  input: statementKeySchema.extend(cursorField),
  output: z.object({ csv: z.string(), lines: z.int(), nextCursor: z.string().nullable() }),
});
