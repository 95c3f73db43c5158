import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { BrandPage } from '@/components/entrance/BrandPage';

export function NotAMember({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <BrandPage subtitle={t('tagline')}>
      <Callout icon="person-remove" title={t('notAMember')} text={t('notAMemberHint', { email })} />
      <PillButton label={t('backToSignIn')} onPress={onBack} />
    </BrandPage>
  );
}
