import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmailField, PasswordField } from '@/components/entrance/CredentialFields';
import { useSubmit } from '@/hooks/useSubmit';
import { choosePassword } from '@/services/auth';
import { announce } from '@/store/noticeStore';
import { signInMember } from '@/store/session';
import { useSessionStore } from '@/store/sessionStore';
import { characterCount } from '@domain/text';

const LEAST_LENGTH = 8;

export function NewPasswordForm({
  code,
  email,
  onDone,
}: {
  code: string;
  email: string;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [wasTried, setTried] = useState(false);
  const isAnothersPhone = useSessionStore(({ account }) => account !== null && account.email !== email);
  const isLongEnough = characterCount(password) >= LEAST_LENGTH;
  const rule = t('passwordRule', { least: LEAST_LENGTH });

  async function save() {
    await choosePassword(code, password);
    const announceSaved = () => announce({ kind: 'done', message: t('passwordSaved') });
    // A link must not put another member's draft at risk. And its code is spent, so nothing is retried from here.
    if (isAnothersPhone) announceSaved();
    else await signInMember(email, password).catch(announceSaved);
  }
  const { submit, isPending } = useSubmit(save, {
    isReadOnly: true,
    messages: { not_found: t('passwordLinkSpent'), invalid: t('passwordTooWeak') },
    onDone,
  });
  const handleSubmit = () => (isLongEnough ? submit() : setTried(true));

  return (
    <>
      <EmailField value={email} readOnly />
      <PasswordField
        label={t('newPassword')}
        value={password}
        hint={rule}
        error={wasTried && !isLongEnough ? rule : undefined}
        autoComplete="new-password"
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <PillButton label={t('savePassword')} isBusy={isPending} onPress={handleSubmit} />
    </>
  );
}
