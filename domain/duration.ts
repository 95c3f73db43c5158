import { twoDigits } from './calendar';

export const MAX_DURATION_SEC = 3600;

/** Reads `205`, `3:25` or `0:03:25` as seconds; null if it is none of them, or out of range. */
export function readDuration(text: string): number | null {
  const typed = text.trim().replace(/\s*:\s*/g, ':');
  if (!/^\d+(:[0-5]\d){0,2}$/.test(typed)) return null;
  const seconds = typed.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  return seconds >= 1 && seconds <= MAX_DURATION_SEC ? seconds : null;
}

export const writeDuration = (seconds: number) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
