import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { GAP, MARGIN } from '@/constants/look';
import { useEntrance } from '@/hooks/useEntrance';
import { useIsWide } from '@/hooks/useIsWide';
import { Card } from '../basics/Card';
import { Icon, type IconName } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable } from '../controls/Tappable';
import { BigFigure, figureWidth } from './BigFigure';

const RISE = {
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};
const RISE_MS = 360;
const STAGGER_MS = 80;
/** A tile takes a whole row before its figure would shrink below this. */
const LEAST_FONT_SIZE = 18;

interface Figure {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

function FigureTile({ icon, label, value, onPress, order }: Figure & { order: number }) {
  const rising = useEntrance(RISE, RISE_MS, order * STAGGER_MS);
  const size = {
    flexBasis: useIsWide() ? '20%' : '40%',
    minWidth: figureWidth(value) * LEAST_FONT_SIZE + 2 * MARGIN,
  } as const;
  return (
    <Animated.View style={[styles.tile, size, rising]}>
      <Tappable onPress={onPress} style={styles.tile}>
        <Card style={styles.card}>
          <View style={styles.icons}>
            <Icon name={icon} />
            <Icon name="chevron-forward" size={14} tone="muted" />
          </View>
          <BigFigure text={value} />
          <Words variant="caption" tone="muted">
            {label}
          </Words>
        </Card>
      </Tappable>
    </Animated.View>
  );
}

/** Headline figures, two a row. */
export function FigureTiles({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.tiles}>
      {figures.map((figure, order) => (
        <FigureTile key={order} {...figure} order={order} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
});
