import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { TextButton } from '@/components/controls/TextButton';
import { BrandPage } from '@/components/entrance/BrandPage';
import { EmailField, PasswordField } from '@/components/entrance/CredentialFields';
import { useSubmit } from '@/hooks/useSubmit';
import { failureCodeOf } from '@/services/failure';
import { signInMember } from '@/store/session';
import { useSessionStore } from '@/store/sessionStore';
import { emailSchema } from '@domain/calls/fields';

const LAPSE_KEYS = {
  expired: 'failureSignedOut',
  notRecognised: 'lapseNotRecognised',
  enrolmentChanged: 'lapseEnrolmentChanged',
} as const;

interface PasswordFormProps {
  email: string;
  onEmailChange: (email: string) => void;
  onForgotten: () => void;
  onNotAMember: () => void;
  /** Given while the gate can still be opened. */
  onBiometrics?: () => void;
}

export function PasswordForm({
  email,
  onEmailChange,
  onForgotten,
  onNotAMember,
  onBiometrics,
}: PasswordFormProps) {
  const { t } = useTranslation();
  const lapse = useSessionStore((session) => session.lapse);
  const passwordInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [fault, setFault] = useState<'emailInvalid' | 'passwordMissing' | 'wrongCredentials'>();

  async function signIn(address: string, secret: string) {
    try {
      await signInMember(address, secret);
    } catch (error) {
      const code = failureCodeOf(error);
      if (code === 'unauthenticated') setFault('wrongCredentials');
      else if (code === 'not_a_member') onNotAMember();
      else throw error;
    }
  }
  const { submit, isPending } = useSubmit(signIn, { isReadOnly: true });

  function handleSubmit() {
    const { data: address } = emailSchema.safeParse(email);
    if (!address) return setFault('emailInvalid');
    if (!password) return setFault('passwordMissing');
    setFault(undefined);
    submit(address, password);
  }
  const handleChange = () => setFault(undefined);

  return (
    <BrandPage subtitle={t('tagline')}>
      {lapse && <Callout text={t(LAPSE_KEYS[lapse])} />}
      <EmailField
        value={email}
        error={fault === 'emailInvalid' ? t(fault) : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={handleChange}
        onChangeText={onEmailChange}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label={t('password')}
        value={password}
        error={fault && fault !== 'emailInvalid' ? t(fault) : undefined}
        autoComplete="current-password"
        onChange={handleChange}
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <PillButton label={t('signIn')} isBusy={isPending} onPress={handleSubmit} style={styles.submit} />
      {onBiometrics && (
        <PillButton kind="quiet" icon="finger-print" label={t('biometricsUnlock')} onPress={onBiometrics} />
      )}
      <TextButton label={t('forgotPassword')} onPress={onForgotten} style={styles.forgotten} />
    </BrandPage>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: 8 },
  forgotten: { alignSelf: 'center', marginTop: -8 },
});
