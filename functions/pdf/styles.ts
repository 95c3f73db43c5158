import type { Weight } from './fonts';

/** A4, in points. */
const PAPER = { width: 595.28, height: 841.89 };
const MARGIN = 56;

export const PAGE = {
  left: MARGIN,
  top: MARGIN,
  width: PAPER.width - 2 * MARGIN,
  bottom: PAPER.height - MARGIN - 16,
  footer: PAPER.height - MARGIN + 8,
};

/** The app's light theme. */
export const INK = { text: '#141418', muted: '#55555F', accent: '#5B3FD6', hairline: '#E6E6EC' };

export interface TypeStyle {
  size: number;
  leading: number;
  weight: Weight;
  colour: string;
  /** Right-aligned, with digits of equal width. */
  isFigure?: boolean;
}

export const TYPE = {
  brand: { size: 13, leading: 18, weight: '600SemiBold', colour: INK.accent },
  title: { size: 22, leading: 30, weight: '600SemiBold', colour: INK.text },
  subtitle: { size: 12, leading: 18, weight: '400Regular', colour: INK.muted },
  heading: { size: 13, leading: 18, weight: '600SemiBold', colour: INK.text },
  body: { size: 10, leading: 15, weight: '400Regular', colour: INK.text },
  strong: { size: 10, leading: 15, weight: '600SemiBold', colour: INK.text },
  label: { size: 10, leading: 15, weight: '400Regular', colour: INK.muted },
  columnTitle: { size: 8.5, leading: 12, weight: '600SemiBold', colour: INK.muted },
  small: { size: 8.5, leading: 12, weight: '400Regular', colour: INK.muted },
} satisfies Record<string, TypeStyle>;
