import { differenceBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Words } from '@/components/basics/Words';
import { ButtonPair } from '@/components/controls/ButtonPair';
import { FieldError } from '@/components/controls/Field';
import { PillButton } from '@/components/controls/PillButton';
import { Sheet } from '@/components/sheets/Sheet';
import { TagFields } from '@/components/songs/TagFields';
import { tagProblemText } from '@/components/songs/words';
import { useSubmit } from '@/hooks/useSubmit';
import { reviewTagsToday, useTagEdits, useTagForm, type HeldTagEdits } from '@/hooks/useTagForm';
import { send } from '@/services/server';
import { announce } from '@/store/noticeStore';
import { SONGS_PER_TAGGING, tagSongs, type ListedSong } from '@domain/calls/songs';
import { tagKey, withTags, type Tag } from '@domain/tags';
import { TagsToRemove } from './TagsToRemove';

/** The first song that the change would take past a limit. */
function firstOverfull(songs: ListedSong[], add: Tag[], remove: Tag[]) {
  for (const { title, tags } of songs) {
    const [problem] = reviewTagsToday(withTags(differenceBy(tags, remove, tagKey), add)).problems;
    if (problem) return { title, problem };
  }
}

interface Selected {
  songs: ListedSong[];
  onEnd: () => void;
}

interface TaggingFormProps extends Selected {
  edits: HeldTagEdits;
  remove: Tag[];
  onRemoveChange: (tags: Tag[]) => void;
}

function TaggingForm({ songs, edits, remove, onRemoveChange, onEnd }: TaggingFormProps) {
  const { t } = useTranslation();
  const form = useTagForm([], edits);
  const overfull = form.isValid ? firstOverfull(songs, form.tags, remove) : undefined;

  const tagging = useSubmit(
    () => send(tagSongs, { songIds: songs.map(({ id }) => id), add: form.tags, remove }),
    {
      messages: { too_large: t('repertoireFull') },
      onDone() {
        announce({ kind: 'done', message: t('songsTagged', { count: songs.length }) });
        onEnd();
      },
    },
  );

  return (
    <>
      <Words variant="small" tone="muted">
        {t('tagSongsHint')}
      </Words>
      <TagFields form={form} />
      <TagsToRemove songs={songs} chosen={remove} onChange={onRemoveChange} />
      {overfull && <FieldError message={`${overfull.title}: ${tagProblemText(t, overfull.problem)}`} />}
      <PillButton
        label={t('apply')}
        disabled={form.tags.length + remove.length === 0 || overfull !== undefined}
        isBusy={tagging.isPending}
        onPress={() => form.check() && tagging.submit()}
      />
    </>
  );
}

/** The buttons under a selection, and the sheet that tags all of its songs in one step. */
export function TagSelected({ songs, onEnd }: Selected) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [remove, setRemove] = useState<Tag[]>([]);
  const edits = useTagEdits();
  const count = songs.length;
  const isTooMany = count > SONGS_PER_TAGGING;
  return (
    <>
      {isTooMany && <FieldError message={t('tooManySelected', { limit: SONGS_PER_TAGGING })} />}
      <ButtonPair>
        <PillButton kind="quiet" label={t('cancel')} onPress={onEnd} />
        <PillButton
          label={count === 0 ? t('selectToTag') : t('tagSongs', { count })}
          disabled={count === 0 || isTooMany}
          onPress={() => setOpen(true)}
        />
      </ButtonPair>
      <Sheet title={t('tagSongs', { count })} isOpen={isOpen} onClose={() => setOpen(false)}>
        <TaggingForm songs={songs} edits={edits} remove={remove} onRemoveChange={setRemove} onEnd={onEnd} />
      </Sheet>
    </>
  );
}
