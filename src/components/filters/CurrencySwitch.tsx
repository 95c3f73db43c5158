import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../controls/Chip';

interface CurrencySwitchProps {
  currencies: readonly string[];
  value: string | null;
  onChange: (currency: string) => void;
}

/** Currencies are never added together, so where there is more than one the member picks. */
export function CurrencySwitch({ currencies, value, onChange }: CurrencySwitchProps) {
  const { t } = useTranslation();
  const offered = [...new Set(value ? [...currencies, value] : currencies)].sort();
  if (offered.length < 2) return null;
  return (
    <ChipRow>
      {offered.map((currency) => (
        <Chip
          key={currency}
          role="radio"
          label={t('earnedIn', { currency })}
          isOn={currency === value}
          onPress={() => onChange(currency)}
        />
      ))}
    </ChipRow>
  );
}
