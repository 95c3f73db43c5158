import * as z from 'zod';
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

const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).min(1).max(LIMITS.linesPerPart);

/** Checked in one loop, as a schema for each cell would take longer than storing it. */
const column = <Cell>(isValid: (cell: Cell) => boolean, expected: string) =>
  z.custom<Cell[]>(
    (cells) =>
      Array.isArray(cells) &&
      cells.length > 0 &&
      cells.length <= LIMITS.linesPerPart &&
      (cells as Cell[]).every(isValid),
    `must be 1 to ${LIMITS.linesPerPart} ${expected}`,
  );

const integers = (least: number, most: number) =>
  column(
    (cell: number) => Number.isInteger(cell) && cell >= least && cell <= most,
    `integers from ${least} to ${most}`,
  );

/** Some of a statement's lines, in any order, as columns. `song` and `source` index the two lists above them. */
const statementPartSchema = z
  .object({
    songIds: listOf(idSchema),
    sources: listOf(sourceSchema),
    song: integers(0, LIMITS.linesPerPart),
    source: integers(0, LIMITS.linesPerPart),
    playedAt: column(
      (cell: string) => typeof cell === 'string' && isPlayedAt(cell),
      'times like 2026-03-04T21:14, 2026-03-04 or 2026-03',
    ),
    /** The plays or streams that the line adds, which for a correction is none or fewer. */
    count: integers(-LIMITS.countPerLine, LIMITS.countPerLine),
    micros: integers(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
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

/** Tells from a statement's totals that nothing stands in its way. Where it can't, a dry run with the lines will. */
export const screenStatement = defineCall({
  method: 'POST',
  path: '/members/:member/statement-screenings',
  input: statementKeySchema.extend({
    currency: currencySchema,
    lines: z.int(),
    totalCents: z.int(),
    /** The sum of each line's micros or count, whichever is larger, without signs. */
    magnitude: z.int().nonnegative(),
  }),
  output: z.object({ isClear: z.boolean() }),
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
