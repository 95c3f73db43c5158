import Big from 'big.js';
import { range } from 'es-toolkit';
import { MICRO_DIGITS } from '@domain/money';
import type { Column } from './column';
import { Unreadable } from './field';
import type { WrittenNumber } from './fields/numbers';

export const decimalPlaces = (decimal: string) =>
  decimal.includes('.') ? decimal.length - decimal.indexOf('.') - 1 : 0;

export const magnitude = (integer: bigint) => (integer < 0n ? -integer : integer);

/** A column's numbers as integers of its finest decimal place, a micro at least, so that sums are exact. */
export function exactFigures({ values, codeAt }: Column<WrittenNumber>) {
  const decimals = values.map((value) => (value && !(value instanceof Unreadable) ? value.decimal : '0'));
  const scale = decimals.reduce((most, decimal) => Math.max(most, decimalPlaces(decimal)), MICRO_DIGITS);
  const factors = range(scale + 1).map((places) => 10n ** BigInt(scale - places));
  const byCode = decimals.map(
    (decimal) => BigInt(decimal.replace('.', '')) * factors[decimalPlaces(decimal)]!,
  );
  return {
    scale,
    byCode,
    at: (row: number) => byCode[codeAt(row)]!,
    toDecimal: (integer: bigint) => Big(`${integer}e-${scale}`).toFixed(),
  };
}

export type ExactFigures = ReturnType<typeof exactFigures>;
