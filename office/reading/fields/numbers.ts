import Big from 'big.js';
import { LIMITS } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { tidyText } from '@domain/text';
import { quoted } from '../faults';
import { anyHas, Unreadable, type Cell, type Conventions, type Field } from '../field';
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
const NO_COUNT = new Unreadable('not a whole number of at most a trillion');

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
  const figure = sign ? cell.replace(sign, '').trim() : cell;
  // A spreadsheet's accounting format writes zero as `$ -`.
  if (sign && figure === '-') return { decimal: '0', sign };
  const [, before, digits = '', exponent, after] = SIGNED.exec(figure) ?? [];
  const [, grouped = '', , fraction] = DIGITS[mark].exec(digits) ?? [];
  const whole = grouped.replace(/\D/g, '');
  if (!(whole || fraction) || !AROUND.test(`${before}|${after}`) || (exponent && whole !== grouped))
    return null;
  const minus = after || (before && before !== '+') ? '-' : '';
  const plain = `${minus}${whole || 0}${fraction ? `.${fraction}` : ''}`;
  return { decimal: exponent ? Big(`${plain}e${exponent}`).toFixed() : plain, sign };
}

/** `otherwise` is the mark of a column in which no cell decides, short of a comma-separated file's lone point. */
const numberReader = (cells: readonly Cell[], { decimal, separator }: Conventions, otherwise?: DecimalMark) =>
  settleConvention(cells, decimal, {
    ways: { point: 'a decimal point', comma: 'a decimal comma' },
    option: '--decimal',
    expected: 'a number',
    read: readNumber,
    fallback: separator === ',' && anyHas(cells, /\d\.\d/) ? 'point' : otherwise,
  });

export const amountField: Field<WrittenNumber> = { inTotalRow: 'sum', readerFor: numberReader };

const isCount = ({ decimal, sign }: WrittenNumber) =>
  !sign && !/\.\d*[1-9]/.test(decimal) && Math.abs(Number(decimal)) <= LIMITS.countPerLine;

/** Plays or streams. As a count is whole, the mark in `1,234` groups its thousands. */
export const countField: Field<WrittenNumber> = {
  inTotalRow: 'sum',
  readerFor(cells, conventions) {
    const mark = anyHas(cells, /,\d*[1-9]/) ? 'point' : anyHas(cells, /\.\d*[1-9]/) ? 'comma' : undefined;
    const read = numberReader(cells, conventions, mark);
    return (cell) => {
      const number = read(cell);
      return number instanceof Unreadable || isCount(number) ? number : NO_COUNT;
    };
  },
};

/** Reads one amount from the command line, written in any way that a file may write it. */
export function readTypedAmount(typed: string, decimal?: DecimalMark): WrittenNumber {
  const text = tidyText(typed);
  const amount = amountField.readerFor([text], { decimal })(text);
  if (amount instanceof Unreadable) throw new Refusal('invalid', `${quoted(typed)}: ${amount.cause}.`);
  return amount;
}
