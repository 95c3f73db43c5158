import { memoize } from 'es-toolkit';
import { dateOf, twoDigits } from '@domain/calendar';
import { anyHas, Unreadable, type Cell, type Field } from '../field';
import type { DateOrder } from '../options';
import { readCalendarDate } from './calendarDate';
import { settleConvention } from './convention';

const DAY_MS = 86_400_000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
/** A spreadsheet's count of days, from 1968 to 2064, with the time as its fraction. `20243` is a quarter. */
const SERIAL = /^(2[5-9]|[3-5]\d)\d{3}([.,]\d+)?$/;
const DAY_FRACTION = /^0([.,]\d+)?$/;
const YEAR_FIRST = /^\d{4}/;
const YEAR_AT_EITHER_END = /^\d\d-\d\d-\d\d(?!\d)/;
const LEADING_DATE = /^(\d{4}([-/.]\d\d?){2}|(\d\d?[-/.]){2}\d{4})[ T]/;
/** A database exports a day as its midnight. This many days with no other time are no coincidence. */
const FEWEST_MIDNIGHTS = 3;

/** Seconds are dropped, and so is a zone: the time stays the broadcaster's wall clock. */
const CLOCK =
  /^(\d\d?)(?: ?[:.h]? ?(\d\d)(?:[:.]?[0-5]\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?|h|uhr)? ?(?:z|utc|[a-z]{1,3}t)?(?:[+-]\d\d?(?::?\d\d)?)?$/i;
const BEFORE_CLOCK = /(?<=\d)T(?=\d)| (?=\d\d?(?:[:h]| ?[ap]\.? ?m\b|\.\d\d(?![.\d])))/i;

function readClock(text: string): string | null {
  const [, hour, minute, half] = CLOCK.exec(text) ?? [];
  if (!(minute || half) || Number(minute) > 59 || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return `${twoDigits(hours)}:${minute ?? '00'}`;
}

/** A fraction can fall short of its time by half its last decimal: under a second, or with four decimals five. */
function momentOf(serial: string) {
  const shortfall = /[.,]\d{5}/.test(serial) ? 500 : 5000;
  return new Date(SPREADSHEET_DAY_ZERO + Number(serial.replace(',', '.')) * DAY_MS + shortfall);
}

/** When a song was played: a month, a day or a minute. */
export const playTimeField: Field<string> = {
  readerFor(cells, { dateOrder }) {
    const serialsHaveTimes = cells.some(
      (cell) => SERIAL.test(String(cell)) && /[.,]\d*[1-9]/.test(String(cell)),
    );
    // Nearly every cell may differ, but days and times of day repeat.
    const dateReader = (order: DateOrder) => memoize((text: string) => readCalendarDate(text, order));
    const dateIn = { dmy: dateReader('dmy'), mdy: dateReader('mdy') };
    const clockIn = memoize(readClock);

    function read(cell: Cell, order: DateOrder) {
      const text = String(cell);
      if (SERIAL.test(text))
        return serialsHaveTimes ? momentOf(text).toISOString().slice(0, 16) : dateOf(momentOf(text));
      // A spreadsheet makes the number 2025.1 of October 2025.
      if (/^\d{4}\.1$/.test(text)) return null;
      const gap = text.search(BEFORE_CLOCK);
      if (gap < 0) return dateIn[order](text);
      const date = dateIn[order](text.slice(0, gap));
      const clock = clockIn(text.slice(gap + 1));
      return date && clock && atClock(date, clock);
    }
    const withOrder = cells.filter((cell) => !YEAR_FIRST.test(String(cell)));
    const settled = settleConvention(withOrder, dateOrder, {
      ways: { dmy: 'the day first', mdy: 'the month first' },
      option: '--date-order',
      expected: 'a date',
      read,
      fallback: withOrder.length === 0 ? 'dmy' : undefined,
    });
    const unsure = new Unreadable(
      'could have the year first. If it is last, say so with --date-order dmy or mdy',
    );
    const atMidnight = (cell: Cell) => (read(cell, 'dmy') ?? read(cell, 'mdy'))?.endsWith('T00:00');
    const areDays = cells.length >= FEWEST_MIDNIGHTS && cells.every(atMidnight);
    return (cell) => {
      const playedAt = !dateOrder && YEAR_AT_EITHER_END.test(String(cell)) ? unsure : settled(cell);
      return areDays && typeof playedAt === 'string' ? playedAt.slice(0, 10) : playedAt;
    };
  },
};

/** A time of day in a column of its own, as `21:14`. */
export const clockField: Field<string> = {
  readerFor(cells) {
    // As text, 0.30 is half past midnight, unless the column shows that it holds fractions of a day.
    const hasFractions = anyHas(cells, /^0[.,]\d{3}/);
    const hasHours = cells.some((cell) => Number(cell) >= 1);
    // A spreadsheet drops the zeros of 001500, a quarter past midnight.
    const digits = anyHas(cells, /^\d{5,6}$/) ? 6 : anyHas(cells, /^\d{3,4}$/) ? 4 : 0;
    const unreadable = new Unreadable('not a time of day. To ignore the column, use --set time=');
    return (cell) => {
      const text = String(cell);
      if (DAY_FRACTION.test(text) && (hasFractions || (typeof cell === 'number' && !hasHours))) {
        return momentOf(text).toISOString().slice(11, 16);
      }
      const clock = /^\d+$/.test(text) ? text.padStart(digits, '0') : text.replace(LEADING_DATE, '');
      return readClock(clock) ?? unreadable;
    };
  },
};

/** A day at a time. Null for a whole month, and for a day that has another time than midnight already. */
export function atClock(playedAt: string, clock: string): string | null {
  const date = playedAt.slice(0, 10);
  const own = playedAt.slice(11) || '00:00';
  return date.length === 10 && (own === '00:00' || own === clock) ? `${date}T${clock}` : null;
}
