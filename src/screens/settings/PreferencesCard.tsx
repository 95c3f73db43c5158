import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { ChoiceButton } from '@/components/controls/ChoiceButton';
import { Field } from '@/components/controls/Field';
import { WellSwitch } from '@/components/controls/WellSwitch';
import { LocaleChoice } from '@/components/sheets/LocaleChoice';
import { usePreferencesStore } from '@/store/preferencesStore';

export function PreferencesCard() {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  return (
    <Card heading={t('preferences')}>
      <LocaleChoice>
        {({ label, name, open }) => (
          <Field label={label}>
            <ChoiceButton label={label} value={name} onPress={open} />
          </Field>
        )}
      </LocaleChoice>
      <Field label={t('appearance')}>
        <WellSwitch
          label={t('appearance')}
          value={appearance}
          options={[
            { value: 'system', label: t('appearanceSystem') },
            { value: 'light', label: t('appearanceLight') },
            { value: 'dark', label: t('appearanceDark') },
          ]}
          onChange={(chosen) => usePreferencesStore.setState({ appearance: chosen })}
        />
      </Field>
    </Card>
  );
}
