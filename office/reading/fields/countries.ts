import { groupBy, memoize, uniq } from 'es-toolkit';
import codes from 'i18n-iso-countries/codes.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import { isCountry, UNKNOWN_COUNTRY } from '@domain/countries';
import { plainField } from '../field';
import { wordKey } from './text';

/** What files call a country that they do not know. `NA`, without its stroke, is Namibia. */
const UNKNOWN =
  /^\W*(n[/.]a|(unknown|unreported|unspecified)( country| territory| region)?|(rest of (the )?)?world|world.?wide|ww)\W*$/i;

const nameKey = (name: string) => wordKey(name.replace(/\b(and|the)\b/gi, '').replace(/\bst\b/i, 'saint'));

const namesIn = memoize(
  ({ locale, countries }: { locale: string; countries: Record<string, string | string[]> }) => {
    const everyday = new Intl.DisplayNames(locale, { type: 'region' });
    const names = Object.entries(countries).flatMap(([code, official]) =>
      [official, everyday.of(code) ?? code].flat().map((name) => ({ name, code })),
    );
    return new Map(Object.entries(groupBy(names, ({ name }) => nameKey(name))));
  },
);

function readCountry(text: string) {
  if (UNKNOWN.test(text)) return UNKNOWN_COUNTRY;
  const letters = text.replaceAll('.', '').toUpperCase();
  const code = codes.find(([, threeLetters]) => threeLetters === letters)?.[0] ?? letters;
  if (isCountry(code)) return code;
  for (const language of [en, it, es, fr, de]) {
    const named = uniq(
      namesIn(language)
        .get(nameKey(text))
        ?.map((country) => country.code) ?? [],
    );
    // "Congo" names two.
    if (named.length > 0) return named.length === 1 ? named[0] : null;
  }
  return null;
}

export const countryField = plainField(
  readCountry,
  'the code or name of one country. Give its code with --alias country:FROM=TO',
);
