import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { Page } from '@/components/page/Page';

export function NoSuchPageScreen() {
  const { t } = useTranslation();
  return (
    <Page title="Songtally">
      <EmptyNotice icon="compass" title={t('noSuchPage')} text={t('noSuchPageHint')}>
        <PillButton label={t('toDashboard')} onPress={() => router.replace('/')} />
      </EmptyNotice>
    </Page>
  );
}
