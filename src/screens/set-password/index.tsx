import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { BrandPage } from '@/components/entrance/BrandPage';
import { WhenLoaded } from '@/components/page/WhenLoaded';
import { useLoaded } from '@/hooks/useLoaded';
import { checkPasswordCode } from '@/services/auth';
import { useSessionStore } from '@/store/sessionStore';
import { NewPasswordForm } from './NewPasswordForm';

const handleLeave = () => router.dismissTo('/');

/** Where the link in an invitation or a password reset leads. */
export function SetPasswordScreen() {
  const { t } = useTranslation();
  const { oobCode: code = '' } = useLocalSearchParams<{ oobCode?: string }>();
  const hasStarted = useSessionStore((session) => session.phase !== 'starting');
  const address = useLoaded(
    useQuery({
      queryKey: ['passwordCode', code],
      queryFn: () => checkPasswordCode(code),
      staleTime: 'static',
      gcTime: 0,
      enabled: hasStarted && code !== '',
    }),
  );
  const isSpent = code === '' || address.failure === 'not_found';

  return (
    <BrandPage subtitle={t('choosePassword')}>
      {isSpent ? (
        <Callout icon="time" title={t('passwordLinkSpent')} text={t('passwordLinkSpentHint')} />
      ) : (
        <WhenLoaded loaded={address} skeleton="rows">
          {(email) => <NewPasswordForm code={code} email={email} onDone={handleLeave} />}
        </WhenLoaded>
      )}
      <PillButton kind={isSpent ? 'main' : 'quiet'} label={t('backToSignIn')} onPress={handleLeave} />
    </BrandPage>
  );
}
