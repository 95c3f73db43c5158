import Big from 'big.js';
import { LIMITS } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { tidyText } from '@domain/text';
import { quoted } from '../faults';
import { Unreadable, type Cell, type Field } from '../field';
import type { DecimalMark } from '../options';
import { settleConvention } from './convention';
import { currencySignIn } from './currencies';

export interface WrittenNumber {
  /** Exact and plain, such as `-1204.130`. */
  decimal: string;
  /** The currency sign or code that stood beside it. */
  sign: string | null;
}

/** A spreadsheet keeps 15 digits. What its cell holds beyond them is the noise of binary fractions. */
const SPREADSHEET_DIGITS = 15;
const LONGEST_NUMBER = 100;

/** Most cells are no more than this, and a file can have a million different ones. */
const BARE: Record<DecimalMark, RegExp> = { point: /^-?\d+(\.\d+)?$/, comma: /^-?\d+(,\d+)?$/ };
const SIGNED = /^([-−–+(]?) *([\d.,](?:[\d.,'’ ]*[\d.,])?)(?:e([+-]?0?\d\d?))? *([-−–)]?)$/i;
/** What may stand before and after the digits. Anything but a plus makes the number negative. */
const AROUND = /^([-−–+]?\||\|[-−–]|\(\|\))$/;
/** Thousands go in threes under one mark, or in India in twos before the last three. */
const DIGITS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}([,'’ ])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}([.'’ ])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

function readNumber(cell: Cell, mark: DecimalMark): WrittenNumber | null {
  if (typeof cell === 'number')
    return readNumber(String(Number(cell.toPrecision(SPREADSHEET_DIGITS))), 'point');
  if (cell.length > LONGEST_NUMBER) return null;
  if (BARE[mark].test(cell)) return { decimal: cell.replace(',', '.'), sign: null };
  const sign = currencySignIn(cell);
  const [, before, digits = '', exponent, after] =
    SIGNED.exec(sign ? cell.replace(sign, '').trim() : cell) ?? [];
  const [, grouped = '', , fraction] = DIGITS[mark].exec(digits) ?? [];
  const whole = grouped.replace(/\D/g, '');
  if (!(whole || fraction) || !AROUND.test(`${before}|${after}`) || (exponent && whole !== grouped))
    return null;
  const minus = after || (before && before !== '+') ? '-' : '';
  const plain = `${minus}${whole || 0}${fraction ? `.${fraction}` : ''}`;
  return { decimal: exponent ? Big(`${plain}e${exponent}`).toFixed() : plain, sign };
}

const numberField = (read: typeof readNumber, expected: string): Field<WrittenNumber> => ({
  inTotalRow: 'sum',
  readerFor: (cells, { decimal, separator }) =>
    settleConvention(cells, decimal, {
      ways: { point: 'a decimal point', comma: 'a decimal comma' },
      option: '--decimal',
      expected,
      read,
      fallback: () =>
        separator === ',' && cells.some((cell) => /\d\.\d/.test(String(cell))) ? 'point' : undefined,
    }),
});

export const amountField = numberField(readNumber, 'a number');

/** Plays or streams. As a count is whole, `1,234` can only be read one way. */
export const countField = numberField((cell, mark) => {
  const number = readNumber(cell, mark);
  if (!number || number.sign || /\.\d*[1-9]/.test(number.decimal)) return null;
  return Math.abs(Number(number.decimal)) <= LIMITS.countPerLine ? number : null;
}, 'a whole number of at most a trillion');

/** Reads one amount from the command line, written in any way that a file may write it. */
export function readTypedAmount(typed: string, decimal?: DecimalMark): WrittenNumber {
  const text = tidyText(typed);
  const amount = amountField.readerFor([text], { decimal })(text);
  if (amount instanceof Unreadable) throw new Refusal('invalid', `${quoted(typed)}: ${amount.cause}.`);
  return amount;
}
