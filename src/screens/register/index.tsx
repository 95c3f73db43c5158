import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { AnswerPage } from '@/components/page/ScrollPage';
import { useAnswer } from '@/hooks/useAnswer';
import { NEW_SONG_SLOT, useDraftStore } from '@/store/draftStore';
import { useSessionStore } from '@/store/sessionStore';
import { draftOfSong, newDraft } from '@/utils/draftEntry';
import { getSong } from '@domain/calls/songs';
import { useShareWriter } from './form';
import { Wizard } from './Wizard';

/** The slot's draft. Once discarded it stays in view, so that the screen does not change as it leaves. */
function useHeldDraft(slot: string) {
  const saved = useDraftStore(({ drafts }) => drafts[slot]);
  const [held, hold] = useState(saved);
  if (saved && saved !== held) hold(saved);
  return saved ?? held;
}

export function RegisterScreen() {
  const { t } = useTranslation();
  const { songId } = useLocalSearchParams<{ songId?: string }>();
  const account = useSessionStore((session) => session.account);
  const song = useAnswer(getSong, { id: songId ?? '' }, { enabled: Boolean(songId) });
  const writeShare = useShareWriter();
  const [newId] = useState(randomUUID);
  const slot = songId ?? NEW_SONG_SLOT;
  const title = t(songId ? 'editSong' : 'registerSong');

  // Nothing is saved until something changes, so that a look at the wizard leaves no draft behind.
  const untouched = songId
    ? song.data?.can.edit && draftOfSong(song.data, writeShare)
    : account && newDraft(newId, account);
  const draft = useHeldDraft(slot) ?? untouched;
  if (draft) return <Wizard title={title} slot={slot} draft={draft} setback={song.data?.setback} />;
  return (
    <AnswerPage title={title} isSingleColumn loaded={song}>
      {() => <EmptyNotice icon="lock-closed" title={t('wizardLocked')} text={t('wizardLockedHint')} />}
    </AnswerPage>
  );
}
