import { useTranslation } from 'react-i18next';
import { ScrollPage } from '@/components/page/ScrollPage';

export function ReportsScreen() {
  const { t } = useTranslation();
  return <ScrollPage isTab title={t('reports')} />;
}
