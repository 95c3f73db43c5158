import * as z from 'zod';
import { CHANNEL_TYPES, MEDIA } from '../usage';
import { defineCall, fileAnswerSchema } from './call';
import {
  countrySchema,
  currencySchema,
  cursorField,
  dateSchema,
  idSchema,
  moneySchema,
  nameSchema,
  pageOf,
  periodInOrder,
  songFilterFields,
} from './fields';

/** What a report is narrowed by. The usage list takes the same, so a report's filter carries over to it. */
export const reportFilterFields = {
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  currency: currencySchema.optional(),
  ...songFilterFields,
};

const usageFilterFields = {
  ...reportFilterFields,
  medium: z.enum(MEDIA).optional(),
  statementId: idSchema.optional(),
  songId: idSchema.optional(),
  country: countrySchema.optional(),
  channelType: z.enum(CHANNEL_TYPES).optional(),
  channel: nameSchema.optional(),
  show: nameSchema.optional(),
  dsp: nameSchema.optional(),
};

export const usageFilterSchema = z.object(usageFilterFields).check(periodInOrder);
export type UsageFilter = z.output<typeof usageFilterSchema>;

export const usageSchema = z.object({
  id: z.string(),
  songId: z.string(),
  songTitle: z.string(),
  channelType: z.enum(CHANNEL_TYPES),
  channel: z.string(),
  show: z.string().nullable(),
  dsp: z.string().nullable(),
  country: z.string(),
  playedAt: z.string(),
  plays: z.int().nullable(),
  streams: z.int().nullable(),
  amountCents: z.int(),
  amountMicros: z.int(),
  currency: z.string(),
  statementId: z.string(),
});
export type Usage = z.infer<typeof usageSchema>;

const usageTotalSchema = moneySchema.extend({ lines: z.int(), plays: z.int(), streams: z.int() });
export type UsageTotal = z.infer<typeof usageTotalSchema>;

export const listUsages = defineCall({
  method: 'GET',
  path: '/usages',
  input: usageFilterSchema.safeExtend(cursorField),
  /** The first page carries the totals of the whole filter, one for each currency. */
  output: pageOf(usageSchema).extend({ totals: z.array(usageTotalSchema).optional() }),
});

export const exportUsages = defineCall({
  method: 'GET',
  path: '/usages/export',
  input: usageFilterSchema,
  output: fileAnswerSchema,
});
