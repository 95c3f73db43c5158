import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/basics/Tile';
import { RowCard } from '@/components/rows/Row';

export function DocumentsLink({ waiting }: { waiting: number }) {
  const { t } = useTranslation();
  return (
    <RowCard
      leading={waiting > 0 ? <IconTile icon="create" tone="waiting" /> : <IconTile icon="document-text" />}
      title={t('documentsTitle')}
      subtitle={waiting > 0 ? t('dashboardToSign', { count: waiting }) : t('dashboardNothingToSign')}
      onPress={() => router.push('/documents')}
    />
  );
}
