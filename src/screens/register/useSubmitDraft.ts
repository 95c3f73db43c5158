import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/useLocale';
import { useSubmit } from '@/hooks/useSubmit';
import { failureCodeOf } from '@/services/failure';
import { send } from '@/services/server';
import { discardDraft, NEW_SONG_SLOT, savedDraft, saveDraft } from '@/store/draftStore';
import { finishUpload } from '@/store/draftUpload';
import { toEntry } from '@/utils/draftEntry';
import { submitSong } from '@domain/calls/registration';

export function useSubmitDraft(slot: string) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();

  async function sendDraft() {
    await finishUpload(slot);
    const draft = savedDraft(slot);
    return draft && send(submitSong, { ...toEntry(draft, locale), typedName: draft.typedName });
  }

  /** An upload expires after a day, and a draft may be older. */
  function uploadAfresh(error: unknown) {
    const draft = savedDraft(slot);
    if (failureCodeOf(error) !== 'unsupported_file' || !draft?.attachment?.uri) throw error;
    saveDraft(slot, { ...draft, attachment: { ...draft.attachment, partIds: [] } });
    return sendDraft();
  }

  return useSubmit(() => sendDraft().catch(uploadAfresh), {
    messages: {
      conflict: t('alreadySubmitted'),
      unsupported_file: t('chooseFileAgain'),
      too_large: t('repertoireFull'),
    },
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
