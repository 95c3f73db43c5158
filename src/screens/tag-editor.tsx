import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { SongTile } from '@/components/basics/Tile';
import { PillButton } from '@/components/controls/PillButton';
import { ScrollPage } from '@/components/page/ScrollPage';
import { RowCard } from '@/components/rows/Row';
import { LeaveGuard } from '@/components/sheets/LeaveGuard';
import { TagFields } from '@/components/songs/TagFields';
import { WithSong } from '@/components/songs/WithSong';
import { useSubmit } from '@/hooks/useSubmit';
import { useTagEdits, useTagForm } from '@/hooks/useTagForm';
import { send } from '@/services/server';
import { songTint } from '@/utils/colour';
import { setSongTags, type SongDetail } from '@domain/calls/songs';
import { tagLabel } from '@domain/tags';

function TagEditor({ song: { id, title, tags } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const form = useTagForm(tags, useTagEdits());
  const [isSaved, setSaved] = useState(false);
  const saving = useSubmit(() => send(setSongTags, { id, tags: form.tags }), {
    messages: { too_large: t('repertoireFull') },
    onDone: () => setSaved(true),
  });
  const isChanged = xorBy(form.tags, tags, tagLabel).length > 0;
  const save = (
    <PillButton label={t('save')} isBusy={saving.isPending} onPress={() => form.check() && saving.submit()} />
  );
  return (
    <ScrollPage isSingleColumn title={t('editTags')} tint={songTint(id)} footer={save}>
      <RowCard leading={<SongTile songId={id} title={title} />} title={title} subtitle={t('tagsAreYours')} />
      <Card>
        <TagFields form={form} />
      </Card>
      <LeaveGuard isChanged={isChanged} exit={isSaved ? `/song/${id}` : undefined} />
    </ScrollPage>
  );
}

export function TagEditorScreen() {
  const { t } = useTranslation();
  return <WithSong title={t('editTags')}>{(song) => <TagEditor song={song} />}</WithSong>;
}
