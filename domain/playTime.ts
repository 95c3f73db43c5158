import { memoize } from 'es-toolkit';
import {
  digitsIn,
  FIRST_YEAR,
  LAST_YEAR,
  monthAt,
  monthNumber,
  monthOf,
  monthPeriod,
  twoDigits,
  yearOf,
  type Period,
} from './calendar';

// A play's time is the broadcaster's wall clock, as exact as it was reported: `2026-03`, `2026-03-04` or
// `2026-03-04T21:14`. A stamp is the same time as one integer that sorts as the text does: day 0 of a
// month means "no day", and slot 0 of a day means "no minute".
const SLOTS_PER_DAY = 24 * 60 + 1;
const DAYS_PER_MONTH = 32;
const SLOTS_PER_MONTH = SLOTS_PER_DAY * DAYS_PER_MONTH;

export const HOURS_PER_WEEK = 7 * 24;

/** Both ends are included. */
export interface StampRange {
  first: number;
  last: number;
}

export function toStamp(playedAt: string): number {
  const slot = playedAt.length > 10 ? digitsIn(playedAt, 11, 13) * 60 + digitsIn(playedAt, 14, 16) + 1 : 0;
  return monthNumber(playedAt) * SLOTS_PER_MONTH + digitsIn(playedAt, 8, 10) * SLOTS_PER_DAY + slot;
}

export const monthOfStamp = (stamp: number) => Math.floor(stamp / SLOTS_PER_MONTH);

const dayOfStamp = (stamp: number) => Math.floor(stamp / SLOTS_PER_DAY) % DAYS_PER_MONTH;

const minuteOfStamp = (stamp: number) => (stamp % SLOTS_PER_DAY) - 1;

export function toPlayedAt(stamp: number): string {
  const month = monthAt(monthOfStamp(stamp));
  const day = dayOfStamp(stamp);
  const minute = minuteOfStamp(stamp);
  if (day === 0) return month;
  const date = `${month}-${twoDigits(day)}`;
  return minute < 0 ? date : `${date}T${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

const PLAYED_AT = /^\d{4}-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01])(T([01]\d|2[0-3]):[0-5]\d)?)?$/;

export function isPlayedAt(text: string): boolean {
  if (!PLAYED_AT.test(text) || yearOf(text) < FIRST_YEAR || yearOf(text) > LAST_YEAR) return false;
  const day = digitsIn(text, 8, 10);
  return day <= 28 || new Date(Date.UTC(FIRST_YEAR, monthNumber(text), day)).getUTCDate() === day;
}

/** From 0 for Monday. */
const firstWeekday = memoize((month: number) => (new Date(Date.UTC(FIRST_YEAR, month)).getUTCDay() + 6) % 7);

/** Hours since Monday 00:00, or null where the minute is not known. */
export function hourOfWeek(stamp: number): number | null {
  const minute = minuteOfStamp(stamp);
  if (minute < 0) return null;
  const weekday = (firstWeekday(monthOfStamp(stamp)) + dayOfStamp(stamp) - 1) % 7;
  return weekday * 24 + Math.floor(minute / 60);
}

export const monthStamps = (month: number): StampRange => ({
  first: month * SLOTS_PER_MONTH,
  last: (month + 1) * SLOTS_PER_MONTH - 1,
});

/** A line that is known only by month falls in a period by the month's first day. */
export function periodStamps({ from, to }: Period): StampRange {
  const startsWithMonth = from.endsWith('-01');
  const endsWithMonth = to === monthPeriod(monthOf(to)).to;
  return {
    first: startsWithMonth ? monthStamps(monthNumber(from)).first : toStamp(from),
    last: endsWithMonth ? monthStamps(monthNumber(to)).last : toStamp(to) + SLOTS_PER_DAY - 1,
  };
}

export const overlaps = (a: StampRange, b: StampRange) => a.first <= b.last && b.first <= a.last;
