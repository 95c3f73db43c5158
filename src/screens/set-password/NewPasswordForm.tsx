import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { PillButton } from '@/components/controls/PillButton';
import { EmailField, PasswordField } from '@/components/entrance/CredentialFields';
import { useSoleEntry } from '@/hooks/useEntry';
import { useSubmit } from '@/hooks/useSubmit';
import { choosePassword } from '@/services/auth';
import { announce } from '@/store/noticeStore';
import { signInMember } from '@/store/session';
import { useSessionStore } from '@/store/sessionStore';
import { characterCount } from '@domain/text';

const LEAST_LENGTH = 8;
const passwordSchema = z.string().refine((password) => characterCount(password) >= LEAST_LENGTH);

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

  const isAnothersPhone = useSessionStore(({ account }) => account !== null && account.email !== email);

  const rule = t('passwordRule', { least: LEAST_LENGTH });

  async function save(password: string) {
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
  const { entry, handleSubmit } = useSoleEntry(passwordSchema, { rule, onValid: submit });

  return (
    <>
      <EmailField value={email} readOnly />
      <PasswordField
        label={t('newPassword')}
        {...entry}
        hint={rule}

        autoComplete="new-password"

        onSubmitEditing={handleSubmit}
      />
      <PillButton label={t('savePassword')} isBusy={isPending} onPress={handleSubmit} />
    </>
  );
}
