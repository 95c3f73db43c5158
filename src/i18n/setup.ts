// Hermes has no plural rules, which i18next needs before it starts.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import { mapValues } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES, type Locale } from '@domain/locales';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

const phoneLocale = (): Locale =>
  getLocales().flatMap(({ languageCode }) => LOCALES.filter((locale) => locale === languageCode))[0] ?? 'en';

void i18next.use(initReactI18next).init({
  lng: phoneLocale(),
  fallbackLng: 'en',
  resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
