import { once, range } from 'es-toolkit';
import { LOCALES } from '@domain/locales';
import { isPlayedAt } from '@domain/playTime';
import { foldText } from '@domain/text';
import type { DateOrder } from '../options';

/** Ordinal endings, and the words that stand between a date's parts. */
const FILLERS = /^(st|nd|rd|th|er|o|of|de|del|at|a|um|年|月|日)$/;
/** `20250304` or `202503`. */
const COMPACT = /^(\d{4})(\d\d)(\d\d)?$/;
/** As a spreadsheet shortens March 2025. With a plain space it could as well be 25 March. */
const SHORT_MONTH = /^\D+[-/']\d\d$/;
/** From here on, a two-digit year is in the 1900s. */
const CENTURY_PIVOT = 69;

/** What each part of a date is, by the date's shape: Y for four digits, N for fewer, M for a month's name. */
const PARTS_BY_SHAPE: Record<string, string> = {
  YNN: 'ymd',
  YMN: 'ymd',
  NMY: 'dmy',
  NMN: 'dmy',
  MNY: 'mdy',
  MNN: 'mdy',
  YN: 'ym',
  YM: 'ym',
  NY: 'my',
  MY: 'my',
  MN: 'my',
};

const namesOf = (options: Intl.DateTimeFormatOptions, moments: number[]) =>
  once(() => {
    const formats = LOCALES.map((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    return moments.map((moment) => formats.map((format) => foldText(format.format(moment))));
  });
const monthNames = namesOf(
  { month: 'long' },
  range(12).map((month) => Date.UTC(2024, month)),
);
const weekdayNames = namesOf(
  { weekday: 'long' },
  range(7).map((day) => Date.UTC(2024, 0, day)),
);

const shortens = (word: string, names: string[]) =>
  word.length >= 3 && names.some((name) => name.startsWith(word));

function partOf(word: string) {
  if (/^\d{4}$/.test(word)) return { shape: 'Y', digits: word };
  if (/^\d\d?$/.test(word)) return { shape: 'N', digits: word };
  if (FILLERS.test(word)) return [];
  const months = range(12).filter((month) => shortens(word, monthNames()[month]!));
  if (months.length === 1) return { shape: 'M', digits: String(months[0]! + 1) };
  return shortens(word, weekdayNames().flat()) ? [] : { shape: '?', digits: '' };
}

/** Reads a day as `2025-03-04` or a month as `2025-03`, with names in any of the app's languages. */
export function readCalendarDate(text: string, order: DateOrder): string | null {
  const words =
    foldText(text)
      .replace(COMPACT, '$1 $2 $3')
      .match(/\d+|[^\d\s.,/'-]+/g) ?? [];
  const parts = words.flatMap(partOf);
  const shape = parts.map((part) => part.shape).join('');
  const meanings = /^NN[YN]$/.test(shape) ? order : PARTS_BY_SHAPE[shape];
  if (!meanings || (shape === 'MN' && !SHORT_MONTH.test(text))) return null;

  const [year = '', ...rest] = [...'ymd'].flatMap(
    (meaning) => parts[meanings.indexOf(meaning)]?.digits ?? [],
  );
  const century = year.length === 2 ? (Number(year) < CENTURY_PIVOT ? '20' : '19') : '';
  const date = [century + year, ...rest.map((digits) => digits.padStart(2, '0'))].join('-');
  return isPlayedAt(date) ? date : null;
}
