import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { CARD_RADIUS, GAP, type Tone } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { IsOnCard } from '@/hooks/useWellColour';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable, type TappableProps } from '../controls/Tappable';

/** Where less than this is left for the title, the figures move below it, so that neither is cut. */
const LEAST_TITLE_WIDTH = 100;

export interface RowProps extends Partial<Omit<TappableProps, 'children'>> {
  /** Usually a tile. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  figure?: string;
  figureTone?: Tone;
  /** A second, smaller figure. */
  note?: string;
  /** At the far right. A row that leads on and has no figure shows a chevron there. */
  trailing?: ReactNode;
  /** Below the words. */
  children?: ReactNode;
}

/** A row inside a card. */
export function Row(props: RowProps) {
  const {
    leading,
    title,
    subtitle,
    figure,
    figureTone,
    note,
    trailing,
    children,
    onPress,
    style,
    ...tappable
  } = props;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={[styles.words, { flexBasis: LEAST_TITLE_WIDTH * PixelRatio.getFontScale() }]}>
            <Words variant="strong" numberOfLines={2}>
              {title}
            </Words>
            {subtitle ? (
              <Words variant="small" tone="muted" numberOfLines={3}>
                {subtitle}
              </Words>
            ) : null}
          </View>
          {figure !== undefined && (
            <View style={styles.figures}>
              <Words variant="strong" tone={figureTone} tabular>
                {figure}
              </Words>
              {note ? (
                <Words variant="small" tone="muted" tabular>
                  {note}
                </Words>
              ) : null}
            </View>
          )}
        </View>
        {children}
      </View>
      {trailing ??
        (onPress && figure === undefined && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable {...tappable} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

/** A row of a list, which is a card of its own. */
export function RowCard({ style, ...row }: RowProps) {
  return (
    <IsOnCard value>
      <Row {...row} style={[styles.card, { backgroundColor: usePalette().card }, style]} />
    </IsOnCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10 },
  card: { paddingHorizontal: GAP, paddingVertical: GAP, borderRadius: CARD_RADIUS },
  body: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  words: { flexGrow: 1, flexShrink: 1 },
  figures: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});
