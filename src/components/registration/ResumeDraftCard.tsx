import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NEW_SONG_SLOT, useDraftStore } from '@/store/draftStore';
import { WIZARD_STEPS } from '@/utils/songDraft';
import { IconTile } from '../basics/Tile';
import { RowCard } from '../rows/Row';

/** Offers to go on with each registration that is saved on this device. Without one it draws nothing. */
export function ResumeDraftCard() {
  const { t } = useTranslation();
  const drafts = useDraftStore((state) => state.drafts);
  return Object.entries(drafts).map(([slot, { title, step }]) => (
    <RowCard
      key={slot}
      leading={<IconTile icon="create" />}
      title={t('resumeDraft')}
      subtitle={`${t('stepOf', { step: step + 1, steps: WIZARD_STEPS.length })} · ${title.trim() || t('untitledDraft')}`}
      onPress={() =>
        router.push({ pathname: '/register', params: slot === NEW_SONG_SLOT ? {} : { songId: slot } })
      }
    />
  ));
}
