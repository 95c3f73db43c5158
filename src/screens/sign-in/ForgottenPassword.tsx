import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { BrandPage } from '@/components/entrance/BrandPage';
import { EmailField } from '@/components/entrance/CredentialFields';
import { useSubmit } from '@/hooks/useSubmit';
import { sendAs } from '@/services/server';
import { requestPasswordLink } from '@domain/calls/account';
import { emailSchema } from '@domain/calls/fields';

interface ForgottenPasswordProps {
  email: string;
  onEmailChange: (email: string) => void;
  onBack: () => void;
}

export function ForgottenPassword({ email, onEmailChange, onBack }: ForgottenPasswordProps) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'typing' | 'tried' | 'sent'>('typing');
  const { data: address } = emailSchema.safeParse(email);
  const { submit, isPending } = useSubmit(() => sendAs(null, requestPasswordLink, { email }), {
    isReadOnly: true,
    onDone: () => setStage('sent'),
  });
  const handleSubmit = () => (address ? submit() : setStage('tried'));

  return (
    <BrandPage subtitle={t('forgotPasswordHint')}>
      {stage === 'sent' ? (
        <Callout
          icon="mail"
          title={t('passwordLinkSent')}
          text={t('passwordLinkSentHint', { email: address })}
        />
      ) : (
        <>
          <EmailField
            value={email}
            error={stage === 'tried' && !address ? t('emailInvalid') : undefined}
            enterKeyHint="send"
            onChangeText={onEmailChange}
            onSubmitEditing={handleSubmit}
          />
          <PillButton label={t('sendPasswordLink')} isBusy={isPending} onPress={handleSubmit} />
        </>
      )}
      <PillButton kind={stage === 'sent' ? 'main' : 'quiet'} label={t('backToSignIn')} onPress={onBack} />
    </BrandPage>
  );
}
