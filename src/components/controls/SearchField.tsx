import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '@/constants/look';
import { LIMITS } from '@domain/limits';
import { Icon } from '../basics/Icon';
import { IconButton } from './IconButton';
import { TextWell } from './TextWell';

/** How long a search of the server waits for the next letter. */
export const TYPING_PAUSE_MS = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close"
      tone="muted"
      label={t('clearSearch')}
      onPress={() => onChange('')}
      style={styles.clear}
    />
  );
  return (
    <TextWell
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      before={<Icon name="search" tone="muted" />}
      after={value !== '' && clear}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -GAP },
});
