import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { BrandPage } from '@/components/entrance/BrandPage';
import { EmailField } from '@/components/entrance/CredentialFields';
import { useSoleEntry } from '@/hooks/useEntry';
import { useSubmit } from '@/hooks/useSubmit';
import { sendAs } from '@/services/server';
import { requestPasswordLink } from '@domain/calls/account';
import { emailSchema } from '@domain/calls/fields';

export function ForgottenPassword({ email, onBack }: { email: string; onBack: (email: string) => void }) {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const { submit, isPending } = useSubmit(
    (address: string) => sendAs(null, requestPasswordLink, { email: address }).then(() => setSentTo(address)),
    { isReadOnly: true },
  );
  const { entry, handleSubmit } = useSoleEntry(emailSchema, {
    rule: t('emailInvalid'),
    initial: email,
    onValid: submit,
  });
  return (
    <BrandPage subtitle={t('forgotPasswordHint')}>
      {sentTo ? (
        <Callout
          icon="mail"
          title={t('passwordLinkSent')}
          text={t('passwordLinkSentHint', { email: sentTo })}
        />
      ) : (
        <>
          <EmailField
            {...entry}
            enterKeyHint="send"

            onSubmitEditing={handleSubmit}
          />
          <PillButton label={t('sendPasswordLink')} isBusy={isPending} onPress={handleSubmit} />
        </>
      )}
      <PillButton
        kind={sentTo ? 'main' : 'quiet'}
        label={t('backToSignIn')}
        onPress={() => onBack(entry.value)}
      />
    </BrandPage>
  );
}
