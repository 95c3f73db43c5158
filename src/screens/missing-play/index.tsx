import { useTranslation } from 'react-i18next';
import { WithSong } from '@/components/songs/WithSong';
import { MissingPlayForm } from './MissingPlayForm';

export function MissingPlayScreen() {
  const { t } = useTranslation();
  return <WithSong title={t('missingPlay')}>{(song) => <MissingPlayForm song={song} />}</WithSong>;
}
