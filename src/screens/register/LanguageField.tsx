import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceButton } from '@/components/controls/ChoiceButton';
import { Field } from '@/components/controls/Field';
import { SearchField } from '@/components/controls/SearchField';
import { ChoiceList, ChoiceRow } from '@/components/sheets/ChoiceList';
import { Sheet } from '@/components/sheets/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { SONG_LANGUAGES, songLanguageName } from '@domain/songLanguages';
import { foldText, tidyText } from '@domain/text';

interface LanguageFieldProps {
  value: string;
  onChange: (language: string) => void;
}

/** The usual languages, and whatever is typed, so that any other can be chosen too. */
function Languages({
  value,
  onChange,
  nameOf,
}: LanguageFieldProps & { nameOf: (language: string) => string }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const keyOf = (language: string) => foldText(nameOf(language));
  const all = uniqBy(compact([...SONG_LANGUAGES, value, tidyText(search)]), keyOf);
  return (
    <>
      <SearchField label={t('searchSongLanguages')} value={search} onChange={setSearch} />
      <ChoiceList
        items={all.filter((language) => keyOf(language).includes(foldText(search)))}
        keyOf={keyOf}
        renderRow={(language) => (
          <ChoiceRow title={nameOf(language)} isOn={language === value} onPress={() => onChange(language)} />
        )}
      />
    </>
  );
}

export function LanguageField({ value, onChange }: LanguageFieldProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isOpen, setOpen] = useState(false);
  const nameOf = (language: string) => songLanguageName(language, locale);
  const label = t('songLanguage');

  function handleChoose(language: string) {
    onChange(language);
    setOpen(false);
  }
  return (
    <Field label={label}>
      <ChoiceButton label={label} value={nameOf(value)} onPress={() => setOpen(true)} />
      <Sheet isTall title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <Languages value={value} nameOf={nameOf} onChange={handleChoose} />
      </Sheet>
    </Field>
  );
}
