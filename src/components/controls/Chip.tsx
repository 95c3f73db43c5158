import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP, MARGIN, PILL_RADIUS } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { useWellColour } from '@/hooks/useWellColour';
import { Icon, type IconName } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable, type TappableProps } from './Tappable';

const HEIGHT = 34;
const MOST_WIDTH = 256;
/** What the touch target adds above and below the pill. */
const REACH = 5;

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  endIcon?: IconName;
  /** Fills the chip. It is then a checkbox, unless it is given another role. */
  isOn?: boolean;
}

export function Chip({ label, icon, endIcon, isOn, role, ...tappable }: ChipProps) {
  const palette = usePalette();
  const well = useWellColour();
  const tone = isOn ? 'onAccent' : 'muted';
  const isChoice = isOn !== undefined && role !== 'button';
  return (
    <Tappable {...(isChoice && { role: role ?? 'checkbox', 'aria-checked': isOn })} {...tappable}>
      <View style={[styles.pill, { backgroundColor: isOn ? palette.accent : well }]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Words variant="control" tone={isOn ? tone : 'text'} numberOfLines={1} style={styles.label}>
          {label}
        </Words>
        {(endIcon ?? (isChoice && isOn)) && <Icon name={endIcon ?? 'checkmark'} size={15} tone={tone} />}
      </View>
    </Tappable>
  );
}

/** One line of chips that scrolls from edge to edge of the page. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipCloud({ children }: { children: ReactNode }) {
  return <View style={styles.cloud}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHT,
    maxWidth: MOST_WIDTH,
    paddingHorizontal: GAP,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN, marginVertical: -REACH },
  row: { gap: 8, paddingHorizontal: MARGIN },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -REACH },
});
