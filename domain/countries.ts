import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import type { Locale } from './locales';

/** For usages whose statement itself does not know the country. */
export const UNKNOWN_COUNTRY = 'ZZ';

const NAMES: Record<Locale, Record<string, string | string[]>> = {
  en: { ...en.countries, US: 'United States', CN: 'China', [UNKNOWN_COUNTRY]: 'Unknown territory' },
  it: { ...it.countries, US: 'Stati Uniti', [UNKNOWN_COUNTRY]: 'Territorio sconosciuto' },
  es: { ...es.countries, [UNKNOWN_COUNTRY]: 'Territorio desconocido' },
  fr: { ...fr.countries, US: 'États-Unis', [UNKNOWN_COUNTRY]: 'Territoire inconnu' },
  de: { ...de.countries, US: 'Vereinigte Staaten', [UNKNOWN_COUNTRY]: 'Unbekanntes Gebiet' },
};

export const COUNTRY_CODES = Object.keys(NAMES.en);

export const isCountry = (code: string) => Object.hasOwn(NAMES.en, code);

export const countryName = (code: string, locale: Locale) => [NAMES[locale][code]].flat()[0] ?? code;
