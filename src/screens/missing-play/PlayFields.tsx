import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { ChoiceButton } from '@/components/controls/ChoiceButton';
import { DateField } from '@/components/controls/DateField';
import { Field } from '@/components/controls/Field';
import { TextField } from '@/components/controls/TextField';
import { CountrySheet } from '@/components/sheets/CountrySheet';
import { useEntry } from '@/hooks/useEntry';
import { useFormats } from '@/hooks/useFormats';
import { localDate } from '@/utils/localDate';
import { LIMITS } from '@domain/limits';
import type { PlayControl } from './playForm';

export function PlayFields({ control }: { control: PlayControl }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isChoosing, setChoosing] = useState(false);
  const channel = useEntry(control, 'channel', t('claimChannelRule', { most: LIMITS.nameLength }));
  const country = useEntry(control, 'country', t('claimCountryRule'));
  const date = useEntry(control, 'date', t('claimDateRule'));
  const time = useEntry(control, 'time', t('claimTimeRule'));
  return (
    <Card>
      <TextField label={t('claimChannel')} {...channel} autoCapitalize="words" autoCorrect={false} />
      <Field label={t('country')} error={country.error}>
        <ChoiceButton
          label={t('country')}
          value={country.value ? formats.country(country.value) : undefined}
          placeholder={t('claimChooseCountry')}
          onPress={() => setChoosing(true)}
        />
      </Field>
      <DateField
        value={date.value}
        error={date.error}
        onChange={date.onChangeText}
        label={t('claimDate')}
        max={localDate()}
      />
      <TextField
        label={t('claimTime')}
        hint={t('claimTimeHint')}
        placeholder="21:14"
        {...time}
        keyboardType="numbers-and-punctuation"
      />
      <CountrySheet
        value={country.value}
        isOpen={isChoosing}
        onChoose={country.onChangeText}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
