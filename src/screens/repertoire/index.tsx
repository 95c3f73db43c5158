import { useTranslation } from 'react-i18next';
import { ScrollPage } from '@/components/page/ScrollPage';

export function RepertoireScreen() {
  const { t } = useTranslation();
  return <ScrollPage isTab title={t('repertoire')} />;
}
