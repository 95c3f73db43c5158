import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/basics/Icon';
import { SongTile } from '@/components/basics/Tile';
import { Words } from '@/components/basics/Words';
import { RowCard, type RowProps } from '@/components/rows/Row';
import { ChoiceMark } from '@/components/sheets/ChoiceList';
import { SongStatusBadge } from '@/components/songs/SongStatusBadge';
import { releaseText } from '@/components/songs/words';
import type { ListedSong } from '@domain/calls/songs';
import { writeDuration } from '@domain/duration';

const TILE_SIZE = 56;

interface RepertoireRowProps {
  song: ListedSong;
  /** Left out while the member is not selecting. */
  isSelected?: boolean;
  onToggle: (song: ListedSong) => void;
}

export const RepertoireRow = memo(function RepertoireRow({ song, isSelected, onToggle }: RepertoireRowProps) {
  const { id, title, altTitle, iswc, workCode, durationSec, status, tags } = song;
  const handleToggle = () => onToggle(song);
  const control: Partial<RowProps> =
    isSelected === undefined
      ? { onPress: () => router.push(`/song/${id}`), onLongPress: handleToggle, trailing: false }
      : {
          role: 'checkbox',
          'aria-checked': isSelected,
          onPress: handleToggle,
          onLongPress: handleToggle,
          trailing: <ChoiceMark isOn={isSelected} />,
        };
  return (
    <RowCard {...control} leading={<SongTile songId={id} title={title} size={TILE_SIZE} />} title={title}>
      <Words variant="small" tone="muted" numberOfLines={1} style={styles.about}>
        {compact([altTitle, releaseText(tags)]).join(' · ') || (iswc ?? workCode)}
      </Words>
      <View style={styles.foot}>
        <SongStatusBadge status={status} />
        {durationSec !== null && (
          <View style={styles.duration}>
            <Icon name="time-outline" size={14} />
            <Words variant="caption" tone="muted" tabular>
              {writeDuration(durationSec)}
            </Words>
          </View>
        )}
      </View>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  about: { marginTop: -6 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
  duration: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
