import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { chooseLocale } from '@/store/account';
import { LOCALES, type Locale } from '@domain/locales';
import { Divided } from '../basics/Divided';
import { ChoiceRow } from './ChoiceList';
import { Sheet } from './Sheet';

/** Each in its own language, so that it can be found from any other. */
const NAMES: Record<Locale, string> = {
  en: 'English',
  it: 'Italiano',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

interface LocaleChoiceProps {
  /** Draws the control that opens the sheet. */
  children: (control: { label: string; name: string; open: () => void }) => ReactNode;
}

export function LocaleChoice({ children }: LocaleChoiceProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const current = useLocale();
  const label = t('appLanguage');

  function handleChoice(locale: Locale) {
    chooseLocale(locale);
    setOpen(false);
  }
  return (
    <>
      {children({ label, name: NAMES[current], open: () => setOpen(true) })}
      <Sheet title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          <Divided>
            {LOCALES.map((locale) => (
              <ChoiceRow
                key={locale}
                title={NAMES[locale]}
                isOn={locale === current}
                onPress={() => handleChoice(locale)}
              />
            ))}
          </Divided>
        </View>
      </Sheet>
    </>
  );
}
