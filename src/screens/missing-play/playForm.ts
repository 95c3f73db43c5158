import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { readClockTime } from '@/utils/clockTime';
import { heardPlaySchema } from '@domain/calls/claims';
import { dateSchema } from '@domain/calls/fields';
import { isYetToAir } from '@domain/claims';

/** The call's fields, with the date and the time as two. */
export const playFormSchema = heardPlaySchema
  .omit({ playedAt: true })
  .extend({
    date: dateSchema,
    time: z
      .string()
      .trim()
      .refine((time) => time === '' || readClockTime(time)),
  })
  .transform(({ date, time, ...play }) => ({
    ...play,
    playedAt: time ? `${date}T${readClockTime(time)}` : date,
  }))
  .refine(({ playedAt }) => !isYetToAir(playedAt, new Date()), { path: ['date'] });

export type PlayControl = Control<z.input<typeof playFormSchema>, unknown, z.output<typeof playFormSchema>>;
