import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { Page } from '@/components/page/Page';
import { faultySettings } from '@/services/handedIn';

export function NotSetUpScreen() {
  const { t } = useTranslation();
  const names = faultySettings().join(', ');
  return (
    <Page isTab title="Songtally">
      <EmptyNotice icon="construct" title={t('notSetUp')} text={t('notSetUpHint', { names })} />
    </Page>
  );
}
