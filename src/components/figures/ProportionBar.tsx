import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Tone } from '@/constants/look';
import { useEntrance } from '@/hooks/useEntrance';
import { usePalette } from '@/hooks/usePalette';

const HEIGHT = 4;
const GROW = { from: { transform: [{ scaleX: 0 }] }, to: { transform: [{ scaleX: 1 }] } };
const GROW_MS = 500;

/** `proportion` is from 0 to 1. Anything below, or no number at all, leaves the bar empty. */
export function ProportionBar({ proportion, tone = 'accent' }: { proportion: number; tone?: Tone }) {
  const palette = usePalette();
  const growing = useEntrance(GROW, GROW_MS);
  const width = `${clamp(proportion || 0, 0, 1) * 100}%` as const;
  return (
    <View style={[styles.track, { backgroundColor: palette.well }]}>
      <Animated.View style={[styles.fill, { width, backgroundColor: palette[tone] }, growing]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, overflow: 'hidden' },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2, transformOrigin: 'left' },
});
