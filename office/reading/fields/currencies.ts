import { memoize } from 'es-toolkit';
import { isCurrency } from '@domain/money';
import { plainField, type Field } from '../field';
import { wordKey } from './text';

/** `€`, `US$`, `$CA`, `kr` or what may be a code. A cent sign would change the amount's meaning. */
const SIGN = /[a-z]{0,3}(?!¢)\p{Sc}[a-z]{0,3}|[a-z]{3}|kr\.?|zł|Kč|Ft/iu;

/** The currency sign or code that is written beside a number, if any. In `1€50` it is not beside it. */
export function currencySignIn(text: string): string | null {
  const sign = SIGN.exec(text)?.[0];
  if (!sign || text.split(sign).every((side) => /\d/.test(side))) return null;
  return /^[a-z]{3}$/i.test(sign) && !isCurrency(sign.toUpperCase()) ? null : sign;
}

const symbolOf = memoize((currency: string) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')!
    .value.toUpperCase(),
);

/** `$`, `US$` and `USD` all fit US dollars; `A$` and `€` do not. */
export function signFits(sign: string | null, currency: string) {
  if (sign === null || sign === symbolOf(currency)) return true;
  const written = sign.normalize('NFKC').toUpperCase().replace('.', '');
  const letters = written.replace(symbolOf(currency), '');
  return written === currency || (letters !== written && currency.startsWith(letters));
}

function readCurrency(text: string) {
  const code = text === '€' ? 'EUR' : wordKey(text).toUpperCase();
  return isCurrency(code) ? code : null;
}

export const currencyField: Field<string> = {
  ...plainField(readCurrency, 'a currency code such as EUR. Translate it with --alias currency:FROM=TO'),
  inTotalRow: 'currency',
};
