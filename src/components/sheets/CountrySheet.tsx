import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { COUNTRY_CODES } from '@domain/countries';
import { compareNames, foldText } from '@domain/text';
import { FlagTile } from '../basics/Tile';
import { SearchField } from '../controls/SearchField';
import { ChoiceList, ChoiceRow } from './ChoiceList';
import { Sheet, type SheetProps } from './Sheet';

interface CountryChoice {
  value?: string;
  /** Listed first, in this order. */
  likely?: readonly string[];
  onChoose: (country: string) => void;
}

function Countries({ value, likely = [], onChoose }: CountryChoice) {
  const { t } = useTranslation();
  const { country: nameOf } = useFormats();
  const [search, setSearch] = useState('');
  const wanted = foldText(search);
  const byName = useMemo(
    () => [...COUNTRY_CODES].sort((a, b) => compareNames(nameOf(a), nameOf(b))),
    [nameOf],
  );
  const matches = [...new Set([...likely, ...byName])].filter(
    (code) => foldText(nameOf(code)).includes(wanted) || foldText(code) === wanted,
  );
  return (
    <>
      <SearchField label={t('searchCountries')} value={search} onChange={setSearch} />
      <ChoiceList
        items={matches}
        keyOf={(code) => code}
        renderRow={(code) => (
          <ChoiceRow
            leading={<FlagTile country={code} />}
            title={nameOf(code)}
            isOn={code === value}
            onPress={() => onChoose(code)}
          />
        )}
      />
    </>
  );
}

export function CountrySheet({
  isOpen,
  onClose,
  onChoose,
  ...choice
}: CountryChoice & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  function handleChoose(country: string) {
    onChoose(country);
    onClose();
  }
  return (
    <Sheet isTall title={t('country')} isOpen={isOpen} onClose={onClose}>
      <Countries {...choice} onChoose={handleChoose} />
    </Sheet>
  );
}
