import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { TextField } from '@/components/controls/TextField';
import { ScrollPage } from '@/components/page/ScrollPage';
import { useSubmit } from '@/hooks/useSubmit';
import { signInWithPassword } from '@/services/auth';

export function SignInScreen() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const { submit, isPending } = useSubmit(signInWithPassword, { isReadOnly: true });
  return (
    <ScrollPage isTab isSingleColumn title="Songtally">
      <TextField label={t('email')} value={email} onChangeText={setEmail} />
      <TextField label={t('password')} value={password} onChangeText={setPassword} secureTextEntry />
      <PillButton label={t('signIn')} isBusy={isPending} onPress={() => submit(email, password)} />
    </ScrollPage>
  );
}
