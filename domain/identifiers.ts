// Each reader takes an identifier as people write it, and gives its stored form or null.

/** What two spellings of one identifier, a work code included, have in common. */
export const identifierKey = (text: string) => text.replace(/[\s.‐-―-]/g, '').toUpperCase();

const weightedSum = (digits: string, weight: (index: number) => number) =>
  [...digits].reduce((sum, digit, index) => sum + Number(digit) * weight(index), 0);

/** Stored as `T-034.524.680-1`. */
export function readIswc(text: string): string | null {
  const [, work, check] = /^T(\d{9})(\d)$/.exec(identifierKey(text)) ?? [];
  if (!work || Number(check) !== (10 - ((1 + weightedSum(work, (index) => index + 1)) % 10)) % 10)
    return null;
  return `T-${work.slice(0, 3)}.${work.slice(3, 6)}.${work.slice(6)}-${check}`;
}

/** An IPI name number, stored as 11 digits. */
export function readIpi(text: string): string | null {
  const digits = identifierKey(text).padStart(11, '0');
  if (!/^\d{11}$/.test(digits) || Number(digits) === 0) return null;
  const remainder = weightedSum(digits.slice(0, 9), (index) => 10 - index) % 101;
  return Number(digits.slice(9)) === (remainder === 0 ? 0 : (101 - remainder) % 100) ? digits : null;
}

/** Stored as `USS1Z9900001`. */
export function readIsrc(text: string): string | null {
  const code = identifierKey(text);
  return /^[A-Z]{2}[A-Z0-9]{3}\d{7}$/.test(code) ? code : null;
}
