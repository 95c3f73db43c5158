import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_RADIUS, GAP, MARGIN } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { IsOnCard } from '@/hooks/useWellColour';
import { Words } from './Words';

interface CardProps extends ViewProps {
  heading?: string;
  /** At the heading's right, usually a `TextButton`. */
  action?: ReactNode;
}

export function Card({ heading, action, children, style, ...view }: CardProps) {
  const backgroundColor = usePalette().card;
  return (
    <View
      {...(heading && { role: 'group', 'aria-label': heading })}
      {...view}
      style={[styles.card, { backgroundColor }, style]}
    >
      {heading && (
        <View style={styles.head}>
          <Words role="heading" aria-level={2} variant="overline" tone="muted" style={styles.heading}>
            {heading}
          </Words>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      <IsOnCard value>{children}</IsOnCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: MARGIN, gap: GAP },
  head: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  heading: { flex: 1 },
  // The action's touch target reaches into the padding, so that headings with and without one sit alike.
  action: { marginVertical: -14 },
});
