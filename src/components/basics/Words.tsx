import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS, type Tone } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';

export const MOST_FONT_SCALE = 2;

export interface WordsProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  /** Sets digits at one width, so that amounts line up. */
  tabular?: boolean;
}

/** All text in the app. */
export function Words({ variant = 'body', tone = 'text', tabular, style, ...text }: WordsProps) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      {...text}
      style={[variants[variant], { color }, tabular && styles.tabular, style]}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  section: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
