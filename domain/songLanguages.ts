import type { Locale } from './locales';

/** The languages that the app offers, by ISO 639 code. A song may name any other in words. */
const NAMES = new Map<string, Record<Locale, string>>([
  ['en', { en: 'English', it: 'Inglese', es: 'Inglés', fr: 'Anglais', de: 'Englisch' }],
  ['it', { en: 'Italian', it: 'Italiano', es: 'Italiano', fr: 'Italien', de: 'Italienisch' }],
  ['es', { en: 'Spanish', it: 'Spagnolo', es: 'Español', fr: 'Espagnol', de: 'Spanisch' }],
  ['fr', { en: 'French', it: 'Francese', es: 'Francés', fr: 'Français', de: 'Französisch' }],
  ['de', { en: 'German', it: 'Tedesco', es: 'Alemán', fr: 'Allemand', de: 'Deutsch' }],
  ['pt', { en: 'Portuguese', it: 'Portoghese', es: 'Portugués', fr: 'Portugais', de: 'Portugiesisch' }],
  ['nl', { en: 'Dutch', it: 'Olandese', es: 'Neerlandés', fr: 'Néerlandais', de: 'Niederländisch' }],
  ['sv', { en: 'Swedish', it: 'Svedese', es: 'Sueco', fr: 'Suédois', de: 'Schwedisch' }],
  ['pl', { en: 'Polish', it: 'Polacco', es: 'Polaco', fr: 'Polonais', de: 'Polnisch' }],
  ['el', { en: 'Greek', it: 'Greco', es: 'Griego', fr: 'Grec', de: 'Griechisch' }],
  ['ru', { en: 'Russian', it: 'Russo', es: 'Ruso', fr: 'Russe', de: 'Russisch' }],
  ['tr', { en: 'Turkish', it: 'Turco', es: 'Turco', fr: 'Turc', de: 'Türkisch' }],
  ['ar', { en: 'Arabic', it: 'Arabo', es: 'Árabe', fr: 'Arabe', de: 'Arabisch' }],
  ['hi', { en: 'Hindi', it: 'Hindi', es: 'Hindi', fr: 'Hindi', de: 'Hindi' }],
  ['zh', { en: 'Chinese', it: 'Cinese', es: 'Chino', fr: 'Chinois', de: 'Chinesisch' }],
  ['ja', { en: 'Japanese', it: 'Giapponese', es: 'Japonés', fr: 'Japonais', de: 'Japanisch' }],
  ['ko', { en: 'Korean', it: 'Coreano', es: 'Coreano', fr: 'Coréen', de: 'Koreanisch' }],
  [
    'zxx',
    { en: 'Instrumental', it: 'Strumentale', es: 'Instrumental', fr: 'Instrumental', de: 'Instrumental' },
  ],
]);

export const SONG_LANGUAGES = [...NAMES.keys()];

export const songLanguageName = (language: string, locale: Locale) =>
  NAMES.get(language.toLowerCase())?.[locale] ?? language;
