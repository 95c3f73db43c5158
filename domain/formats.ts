import { memoize, once } from 'es-toolkit';
import { monthOf, type Period } from './calendar';
import { countryName } from './countries';
import type { Locale } from './locales';
import { centsToDecimal, MICRO_DIGITS, microsToCents, microsToDecimal, minorDigits } from './money';

// Screens, mails and documents print figures through these. They keep to the parts of Intl that Hermes has.

const A_MONDAY = Date.UTC(2024, 0, 1);
const DAY_MS = 86_400_000;

function numberFormats(locale: Locale) {
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percent = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 });
  const growth = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 });
  const moneyFormat = (maximumDigits?: number) =>
    memoize(
      (currency: string) =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: minorDigits(currency),
          maximumFractionDigits: maximumDigits ?? minorDigits(currency),
        }),
    );
  const rounded = moneyFormat();
  const unrounded = moneyFormat(MICRO_DIGITS);
  const money = (cents: number, currency: string) =>
    rounded(currency).format(Number(centsToDecimal(cents, currency)));

  return {
    number: (value: number) => plain.format(value),
    /** Takes 25 for 25%. */
    percent: (value: number) => percent.format(value / 100),
    /** A change in percent, with its sign and at most one decimal. */
    growth: (value: number) => withSign(value, growth.format(value / 100)),
    money,
    /** One usage's amount. Under a cent it shows its decimals, never 0.00. */
    lineMoney: (micros: number, currency: string) =>
      Math.abs(micros) < 10 ** (MICRO_DIGITS - minorDigits(currency))
        ? unrounded(currency).format(Number(microsToDecimal(micros)))
        : money(microsToCents(micros, currency), currency),
  };
}

function dateFormats(locale: Locale) {
  const calendarFormat = (options: Intl.DateTimeFormatOptions) => {
    const format = once(() => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    return (date: string | number) => format().format(new Date(date));
  };
  const date = calendarFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortMonth = calendarFormat({ month: 'short', year: 'numeric' });
  const weekday = calendarFormat({ weekday: 'short' });

  return {
    date,
    longDate: calendarFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    month: calendarFormat({ month: 'long', year: 'numeric' }),
    shortMonth,
    monthName: calendarFormat({ month: 'long' }),
    monthInitial: calendarFormat({ month: 'narrow' }),
    /** Takes 0 for Monday. */
    weekday: (day: number) => weekday(A_MONDAY + day * DAY_MS),
    /** A play's time, as exact as it was reported and always on the 24-hour clock. */
    playedAt(playedAt: string) {
      const [day = '', time] = playedAt.split('T');
      if (day === monthOf(day)) return shortMonth(day);
      return time ? `${date(day)}, ${time}` : date(day);
    },
    period: ({ from, to }: Period) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
  };
}

export const formatsFor = memoize((locale: Locale) => ({
  ...numberFormats(locale),
  ...dateFormats(locale),
  country: (code: string) => countryName(code, locale),
}));

export type Formats = ReturnType<typeof formatsFor>;

/** Puts a plus before a printed figure that is above zero. */
export const withSign = (value: number, printed: string) => (value > 0 ? `+${printed}` : printed);
