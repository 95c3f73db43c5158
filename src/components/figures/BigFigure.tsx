import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FONTS, MARGIN, type Tone } from '@/constants/look';
import { MOST_FONT_SCALE, Words } from '../basics/Words';

/** The width of one of Inter's bold tabular digits, and of a point or space, against the font size. */
const WIDE_EM = 0.66;
const NARROW_EM = 0.3;

/** How wide a figure is at font size 1. */
export const figureWidth = (text: string) =>
  [...text].reduce((sum, sign) => sum + (/[.,\s]/.test(sign) ? NARROW_EM : WIDE_EM), 0);

/** A headline figure on one line. It shrinks to fit, as an amount must never be cut or broken. */
export function BigFigure({ text, size = 24, tone }: { text: string; size?: number; tone?: Tone }) {
  const { width, fontScale } = useWindowDimensions();
  // Until it is measured, it takes itself to be in a card as wide as the page.
  const [room, setRoom] = useState(width - 4 * MARGIN);
  const wanted = size * Math.min(fontScale, MOST_FONT_SCALE);
  const fontSize = room > 0 ? Math.min(wanted, room / figureWidth(text)) : wanted;
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}>
      <Words
        tabular
        tone={tone}
        testID="fitted"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.figure, { fontSize, lineHeight: wanted * 1.25 }]}
      >
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONTS.bold, letterSpacing: -0.5 },
});
