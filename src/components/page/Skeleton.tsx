import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { CARD_RADIUS, GAP } from '@/constants/look';
import { useWasSeen } from '@/hooks/useWasSeen';
import { useWellColour } from '@/hooks/useWellColour';

const PULSE_MS = 900;

/** Lines of blocks, by their heights. */
const SHAPES = {
  cards: [[150], [110], [240]],
  figures: [[108, 108], [380]],
  rows: [[68], [68], [68], [68], [68], [68]],
  document: [[480]],
};

export type SkeletonShape = keyof typeof SHAPES;

export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const backgroundColor = useWellColour();
  const opacity = useSharedValue(0.8);
  const wasSeen = useWasSeen();
  useEffect(() => {
    if (wasSeen) opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_MS }), -1, true));
  }, [wasSeen, opacity]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.lines, pulsing]}>
      {SHAPES[shape].map((heights, line) => (
        <View key={line} style={styles.line}>
          {heights.map((height, block) => (
            <View key={block} style={[styles.block, { height, backgroundColor }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: GAP },
  line: { flexDirection: 'row', gap: GAP },
  block: { flex: 1, borderRadius: CARD_RADIUS },
});
