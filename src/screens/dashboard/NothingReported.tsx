import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';

export function NothingReported({ hasSongs }: { hasSongs: boolean }) {
  const { t } = useTranslation();
  if (hasSongs)
    return <EmptyNotice icon="radio" title={t('dashboardNoUsages')} text={t('dashboardNoUsagesHint')} />;
  return (
    <EmptyNotice icon="musical-notes" title={t('dashboardNoSongs')} text={t('dashboardNoSongsHint')}>
      <PillButton icon="add" label={t('registerSong')} onPress={() => router.push('/register')} />
    </EmptyNotice>
  );
}
