import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import type { FieldProps } from '../controls/Field';
import { IconButton } from '../controls/IconButton';
import { TextField } from '../controls/TextField';
import type { TextWellProps } from '../controls/TextWell';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField(field: Omit<FieldProps, 'label'> & TextWellProps) {
  const { t } = useTranslation();
  return <TextField {...AS_TYPED} label={t('email')} inputMode="email" autoComplete="username" {...field} />;
}

export function PasswordField(field: FieldProps & TextWellProps & { ref?: Ref<TextInput> }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={isShown ? t('hidePassword') : t('showPassword')}
      onPress={() => setShown(!isShown)}
      style={styles.reveal}
    />
  );
  return <TextField {...AS_TYPED} secureTextEntry={!isShown} enterKeyHint="go" after={reveal} {...field} />;
}

const styles = StyleSheet.create({
  reveal: { marginRight: -8 },
});
