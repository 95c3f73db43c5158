import * as z from 'zod';
import { CHANNEL_TYPES } from '../usage';
import { defineCall } from './call';
import { cursorField, pageOf, periodInOrder, tagSchema } from './fields';
import { reportFilterFields, usageFilterSchema } from './usages';

export const RANKINGS = ['song', 'country', 'channel', 'show', 'dsp'] as const;
export type Ranking = (typeof RANKINGS)[number];

const song = { songId: z.string(), title: z.string() };
const country = { country: z.string() };
const channel = { channelType: z.enum(CHANNEL_TYPES), channel: z.string(), ...country };
const show = { show: z.string(), ...channel };
const dsp = { dsp: z.string() };

/** What a row of a ranking is about. Apart from the title, its fields are the usage filter for its lines. */
const subjectSchema = z.object({ ...song, ...show, ...dsp }).partial();
export type Subject = z.infer<typeof subjectSchema>;

/** `count` is plays or streams, as the medium has it. */
const figures = { count: z.int(), amountCents: z.int() };
const played = { plays: z.int(), amountCents: z.int() };
const streamed = { streams: z.int(), amountCents: z.int() };

export const rankedSchema = subjectSchema.extend(figures);
export type Ranked = z.infer<typeof rankedSchema>;

const moverSchema = rankedSchema.extend({ before: z.object(figures) });

const moversSchema = z.object({ rose: z.array(moverSchema), fell: z.array(moverSchema) });
export type Movers = z.infer<typeof moversSchema>;

/** The same period a year earlier, as far as it had been reported on `issuedBy`. */
const comparisonSchema = z.object({
  from: z.string(),
  to: z.string(),
  issuedBy: z.string(),
  ...figures,
  songs: moversSchema,
  countries: moversSchema,
  /** Channels or DSPs. */
  outlets: moversSchema,
});
export type Comparison = z.infer<typeof comparisonSchema>;

const reportHeadSchema = z.object({
  from: z.string(),
  to: z.string(),
  /** Null until the member has a statement. */
  currency: z.string().nullable(),
  currencies: z.array(z.string()),
  lines: z.int(),
  /** The span of everything reported in this medium, whatever the filter. */
  reported: z.object({ from: z.string(), to: z.string() }).nullable(),
  commonTags: z.array(tagSchema),
  comparison: comparisonSchema,
});
export type ReportHead = z.infer<typeof reportHeadSchema>;

const reportFilterSchema = z.object(reportFilterFields).check(periodInOrder);
export type ReportFilter = z.output<typeof reportFilterSchema>;

const broadcastReportSchema = reportHeadSchema.extend({
  ...played,
  countries: z.array(z.object({ ...country, ...played })),
  channels: z.record(z.enum(['radio', 'tv']), z.array(z.object({ ...channel, ...played }))),
  songs: z.array(z.object({ ...song, ...played })),
  shows: z.array(z.object({ ...show, ...played })),
  months: z.array(z.object({ month: z.string(), ...played })),
  bestMonth: z.object({ month: z.string(), amountCents: z.int() }).nullable(),
  /** Plays in each hour of the week, from Monday 00:00. */
  hours: z.array(z.int()),
});
export type BroadcastReport = z.infer<typeof broadcastReportSchema>;

const onlineReportSchema = reportHeadSchema.extend({
  ...streamed,
  dsps: z.array(z.object({ ...dsp, ...streamed })),
  songs: z.array(z.object({ ...song, ...streamed })),
  countries: z.array(z.object({ ...country, ...streamed })),
  trend: z.array(z.object({ quarter: z.string(), amountCents: z.int() })),
});
export type OnlineReport = z.infer<typeof onlineReportSchema>;

export const getBroadcastReport = defineCall({
  method: 'GET',
  path: '/reports/broadcast',
  input: reportFilterSchema,
  output: broadcastReportSchema,
});

export const getOnlineReport = defineCall({
  method: 'GET',
  path: '/reports/online',
  input: reportFilterSchema,
  output: onlineReportSchema,
});

/** A whole ranking of any usage filter: by plays where the medium is broadcast, otherwise by earnings. */
export const listRanking = defineCall({
  method: 'GET',
  path: '/rankings/:by',
  input: usageFilterSchema.safeExtend({ by: z.enum(RANKINGS), ...cursorField }),
  output: pageOf(rankedSchema).extend({ currency: z.string().nullable() }),
});
