import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import type { RepertoireView } from './useRepertoireView';

export function NoSongs({ view }: { view: RepertoireView }) {
  const { t } = useTranslation();
  return view.isNarrowed ? (
    <EmptyNotice icon="search" title={t('noSongMatches')} text={t('noSongMatchesHint')}>
      <PillButton kind="quiet" label={t('showAllSongs')} onPress={view.showAll} />
    </EmptyNotice>
  ) : (
    <EmptyNotice icon="musical-notes" title={t('noSongsYet')} text={t('noSongsYetHint')}>
      <PillButton icon="add" label={t('registerSong')} onPress={() => router.push('/register')} />
    </EmptyNotice>
  );
}
