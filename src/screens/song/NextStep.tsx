import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import type { SongDetail } from '@domain/calls/songs';
import { EVENT_LOOKS } from './eventLooks';
import { YetToSign } from './YetToSign';

/** What a song that is not yet registered waits for, and what the member can do about it. */
export function NextStep({ song }: { song: SongDetail }) {
  const { t } = useTranslation();
  const { id, status, setback, can } = song;
  if (status === 'registered') return null;
  if (status === 'pending_signatures') return <YetToSign song={song} />;
  const hintKey = status === 'under_review' ? 'nextReview' : can.edit ? 'nextEdit' : 'nextOwnerEdits';
  return (
    <Card heading={t('whatHappensNext')}>
      {setback?.reason && (
        <Callout
          icon="alert-circle"
          tone="loss"
          title={t(EVENT_LOOKS[setback.event].labelKey, { name: setback.name })}
          text={setback.reason}
        />
      )}
      <Words>{t(hintKey)}</Words>
      {can.edit && (
        <PillButton
          icon="create"
          label={t('editSong')}
          onPress={() => router.push({ pathname: '/register', params: { songId: id } })}
        />
      )}
    </Card>
  );
}
