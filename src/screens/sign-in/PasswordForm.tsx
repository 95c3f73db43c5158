import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import * as z from 'zod';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { TextButton } from '@/components/controls/TextButton';
import { BrandPage } from '@/components/entrance/BrandPage';
import { EmailField, PasswordField } from '@/components/entrance/CredentialFields';
import { useEntry } from '@/hooks/useEntry';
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

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });

interface PasswordFormProps {
  /** What the field starts with. */
  email: string;
  onForgotten: (email: string) => void;
  onNotAMember: (email: string) => void;
  /** Given while the gate can still be opened. */
  onBiometrics?: () => void;
}

export function PasswordForm({ email, onForgotten, onNotAMember, onBiometrics }: PasswordFormProps) {
  const { t } = useTranslation();
  const lapse = useSessionStore((session) => session.lapse);
  const passwordInput = useRef<TextInput>(null);
  const [isRefused, setRefused] = useState(false);
  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email, password: '' } });
  const address = useEntry(form.control, 'email', t('emailInvalid'));
  const password = useEntry(form.control, 'password', t('passwordMissing'));

  async function signIn(credentials: z.output<typeof credentialsSchema>) {
    setRefused(false);
    try {
      await signInMember(credentials.email, credentials.password);
    } catch (error) {
      const code = failureCodeOf(error);
      if (code === 'unauthenticated') setRefused(true);
      else if (code === 'not_a_member') onNotAMember(credentials.email);
      else throw error;
    }
  }
  const { submit, isPending } = useSubmit(signIn, { isReadOnly: true });
  const handleSubmit = () => void form.handleSubmit(submit)();
  const handleChange = () => setRefused(false);

  return (
    <BrandPage subtitle={t('tagline')}>
      {lapse && <Callout text={t(LAPSE_KEYS[lapse])} />}
      <EmailField
        {...address}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={handleChange}

        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label={t('password')}
        {...password}
        error={isRefused ? t('wrongCredentials') : password.error}
        autoComplete="current-password"
        onChange={handleChange}

        onSubmitEditing={handleSubmit}
      />
      <PillButton label={t('signIn')} isBusy={isPending} onPress={handleSubmit} style={styles.submit} />
      {onBiometrics && (
        <PillButton kind="quiet" icon="finger-print" label={t('biometricsUnlock')} onPress={onBiometrics} />
      )}
      <TextButton
        label={t('forgotPassword')}
        onPress={() => onForgotten(address.value)}
        style={styles.forgotten}
      />
    </BrandPage>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: 8 },
  forgotten: { alignSelf: 'center', marginTop: -8 },
});
