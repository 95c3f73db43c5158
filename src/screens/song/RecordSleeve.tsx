import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { SongTile } from '@/components/basics/Tile';
import { PALETTES } from '@/constants/look';
import { useEntrance } from '@/hooks/useEntrance';
import { songTint } from '@/utils/colour';

const SIZE = 148;
/** How far the record stands out of its sleeve. */
const REACH = 60;
const SLIDE = { from: { transform: [{ translateX: -REACH }] }, to: { transform: [{ translateX: 0 }] } };
const SLIDE_MS = 500;
const GROOVES = [46, 40, 35, 30, 25];
const { page: VINYL, well: GROOVE } = PALETTES.dark;

/** The song's tile as a sleeve, with its record sliding out. */
export function RecordSleeve({ songId, title }: { songId: string; title: string }) {
  const sliding = useEntrance(SLIDE, SLIDE_MS);
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.record, sliding]}>
        <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
          {GROOVES.map((radius) => (
            <Circle key={radius} r={radius} fill={VINYL} stroke={GROOVE} strokeWidth={0.8} />
          ))}
          <Circle r={18} fill={songTint(songId)} opacity={0.7} />
        </Svg>
      </Animated.View>
      <SongTile songId={songId} title={title} size={SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE + REACH },
  record: { position: 'absolute', left: REACH },
});
