import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { ChoiceButton } from '@/components/controls/ChoiceButton';
import { DateField } from '@/components/controls/DateField';
import { Field } from '@/components/controls/Field';
import { TextField } from '@/components/controls/TextField';
import { CountrySheet } from '@/components/sheets/CountrySheet';
import { useFormats } from '@/hooks/useFormats';
import { localDate } from '@/utils/localDate';
import { LIMITS } from '@domain/limits';
import type { PlayControl } from './playForm';

function useEntry(control: PlayControl, name: 'channel' | 'country' | 'date' | 'time', rule: string) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.invalid ? rule : undefined };
}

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
      <TextField
        label={t('claimChannel')}
        value={channel.value}
        error={channel.error}
        onChangeText={channel.onChange}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('country')} error={country.error}>
        <ChoiceButton
          label={t('country')}
          value={country.value ? formats.country(country.value) : undefined}
          placeholder={t('claimChooseCountry')}
          onPress={() => setChoosing(true)}
        />
      </Field>
      <DateField {...date} label={t('claimDate')} max={localDate()} />
      <TextField
        label={t('claimTime')}
        hint={t('claimTimeHint')}
        placeholder="21:14"
        value={time.value}
        error={time.error}
        onChangeText={time.onChange}
        keyboardType="numbers-and-punctuation"
      />
      <CountrySheet
        value={country.value}
        isOpen={isChoosing}
        onChoose={country.onChange}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
