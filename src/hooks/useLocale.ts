import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import type { Locale } from '@domain/locales';

function subscribeToLanguage(onChange: () => void) {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

export const useLocale = () => useSyncExternalStore(subscribeToLanguage, () => i18next.language as Locale);
