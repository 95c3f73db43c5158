import { twoDigits } from '@domain/calendar';

/** Reads `21:14`, `21.14`, `21h14`, `2114` or `9:14 pm` as `21:14`; null if it is no time of day. */
export function readClockTime(text: string): string | null {
  const typed = text.replace(/\s/g, '').toLowerCase();
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[:.,h]?([0-5]\d))?(?:([ap])\.?m\.?|h|uhr)?$/.exec(typed) ?? [];
  const hour = Number(hours);
  if (!hours || (half ? hour < 1 || hour > 12 : hour > 23)) return null;
  return `${twoDigits(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour)}:${minutes}`;
}
