export const LOCALES = ['en', 'it', 'es', 'fr', 'de'] as const;
export type Locale = (typeof LOCALES)[number];
