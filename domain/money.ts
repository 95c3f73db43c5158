import Big from 'big.js';
import { data as iso4217 } from 'currency-codes';
import { Refusal } from './refusal';

// Money is always an integer: cents (the currency's minor unit) or micros (millionths of its whole unit).
export const MICRO_DIGITS = 6;

const MINOR_DIGITS = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code: string) => MINOR_DIGITS.has(code);

export function minorDigits(currency: string): number {
  const digits = MINOR_DIGITS.get(currency);
  if (digits === undefined) throw new Refusal('invalid', `${currency} is not an ISO 4217 currency.`);
  return digits;
}

function exact(integer: number): number {
  if (!Number.isSafeInteger(integer))
    throw new Refusal('too_large', 'The sum is too large to count exactly.');
  return integer === 0 ? 0 : integer; // Never −0, which would print with a sign.
}

const toInteger = (units: Big.BigSource, digits: number, rounding: Big.RoundingMode) =>
  exact(Big(units).times(`1e${digits}`).round(0, rounding).toNumber());

const toUnits = (integer: number, digits: number) => Big(integer).times(`1e-${digits}`);

/** Adds integers, and refuses a sum that would no longer be exact. */
export const sumExactly = (amounts: readonly number[]) =>
  amounts.reduce((sum, amount) => exact(sum + amount), 0);

/** The most that a line can move any sum, of money or of plays and streams. */
export const lineMagnitude = (micros: number, count: number) => Math.max(Math.abs(micros), Math.abs(count));

/** Rounds an amount in whole units once, half away from zero. */
export const unitsToCents = (units: Big.BigSource, currency: string) =>
  toInteger(units, minorDigits(currency), Big.roundHalfUp);

export const microsToCents = (micros: number, currency: string) =>
  unitsToCents(toUnits(micros, MICRO_DIGITS), currency);

/** A plain decimal for files, such as `1204.13`. */
export function centsToDecimal(cents: number, currency: string): string {
  const digits = minorDigits(currency);
  return toUnits(cents, digits).toFixed(digits);
}

export const microsToDecimal = (micros: number) => toUnits(micros, MICRO_DIGITS).toFixed();
