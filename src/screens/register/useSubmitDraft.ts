import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/hooks/useSubmit';
import { send } from '@/services/server';
import { discardDraft, NEW_SONG_SLOT, savedDraft } from '@/store/draftStore';
import { finishUpload } from '@/store/draftUpload';
import { toEntry } from '@/utils/draftEntry';
import { submitSong } from '@domain/calls/registration';
import type { Locale } from '@domain/locales';

export function useSubmitDraft(slot: string) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  async function submitDraft() {
    await finishUpload(slot);
    const draft = savedDraft(slot);
    return (
      draft && send(submitSong, { ...toEntry(draft, i18n.language as Locale), typedName: draft.typedName })
    );
  }
  return useSubmit(submitDraft, {
    messages: { conflict: t('alreadySubmitted'), unsupported_file: t('chooseFileAgain') },
    onDone(song) {
      if (!song) return;
      discardDraft(slot);
      // A member who has moved on during a long upload stays where they are.
      if (!navigation.isFocused()) return;
      if (slot === NEW_SONG_SLOT) router.replace(`/song/${song.id}`);
      else router.dismissTo(`/song/${song.id}`);
    },
  });
}
