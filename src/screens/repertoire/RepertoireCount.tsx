import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Words } from '@/components/basics/Words';
import { TextButton } from '@/components/controls/TextButton';
import { GAP } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { useSubmit } from '@/hooks/useSubmit';
import { send } from '@/services/server';
import { announce } from '@/store/noticeStore';
import type { Sent } from '@domain/calls/call';
import { listSongs, SONGS_PER_TAGGING, type ListedSong } from '@domain/calls/songs';
import type { SongSelection } from './useSongSelection';

type SongFilter = Sent<typeof listSongs>;

async function everyPage(filter: SongFilter): Promise<ListedSong[]> {
  const { items, nextCursor: cursor } = await send(listSongs, filter);
  return cursor ? [...items, ...(await everyPage({ ...filter, cursor }))] : items;
}

interface RepertoireCountProps {
  total: number;
  /** `total` is then still that of the search before. */
  isSearching: boolean;
  filter: SongFilter;
  selection: SongSelection;
}

/** How many songs the filter finds, and the way to select among them. */
export function RepertoireCount({ total, isSearching, filter, selection }: RepertoireCountProps) {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const finding = useSubmit(everyPage, {
    isReadOnly: true,
    onDone: selection.include,
    messages: { offline: t('connectForMore') },
  });

  function handleSelectAll() {
    if (total <= SONGS_PER_TAGGING) finding.submit(filter);
    else announce({ kind: 'failed', message: t('tooManySelected', { limit: SONGS_PER_TAGGING }) });
  }
  return (
    <View style={styles.line}>
      <Words aria-live="polite" variant="overline" tone="muted" style={styles.count}>
        {t('songCount', { count: total })}
      </Words>
      {(isSearching || finding.isPending) && <ActivityIndicator aria-label={t('loading')} color={muted} />}
      {selection.songs ? (
        <TextButton label={t('selectAllSongs')} disabled={isSearching} onPress={handleSelectAll} />
      ) : (
        <TextButton label={t('selectSongs')} onPress={selection.start} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginBottom: -GAP },
  count: { flex: 1 },
});
