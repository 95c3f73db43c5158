// The values in LOOK.md.

const DARK = {
  page: '#111114',
  card: '#1B1B20',
  well: '#2A2A31',
  text: '#FFFFFF',
  muted: '#B0B0BA',
  accent: '#A996FF',
  onAccent: '#111114',
  gain: '#4ADE80',
  waiting: '#FBBF24',
  loss: '#FF8585',
};

const LIGHT: typeof DARK = {
  page: '#F4F4F7',
  card: '#FFFFFF',
  well: '#E6E6EC',
  text: '#141418',
  muted: '#55555F',
  accent: '#5B3FD6',
  onAccent: '#FFFFFF',
  gain: '#14703A',
  waiting: '#8A5200',
  loss: '#B91C1C',
};

const ON_BRAND: typeof DARK = {
  page: '#5B3FD6',
  card: '#311D88',
  well: '#311D88',
  text: '#FFFFFF',
  muted: '#E4DEFF',
  accent: '#FFFFFF',
  onAccent: '#3F27A8',
  gain: '#B9F6CE',
  waiting: '#FFE3A3',
  loss: '#FFDADA',
};

export const PALETTES = {
  dark: { ...DARK, scheme: 'dark', wash: 0.15 },
  light: { ...LIGHT, scheme: 'light', wash: 0.1 },
  brand: { ...ON_BRAND, scheme: 'dark', wash: 0 },
} as const;

/** The colours that text and icons may have. */
export type Tone = Exclude<keyof typeof DARK, 'page' | 'card' | 'well'>;

/** Songs have no artwork, so each gets one of these. White has at least 5:1 on all of them. */
export const SONG_TINTS = [
  '#6D4AE0',
  '#B83280',
  '#0F766E',
  '#B4440E',
  '#1D5FD1',
  '#8A3FC7',
  '#3F7212',
  '#BE2A45',
];

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MARGIN = 16;
export const GAP = 12;
export const CARD_RADIUS = 12;
export const WELL_RADIUS = 10;
export const PILL_RADIUS = 24;
export const TOUCH_TARGET = 44;
export const HEADER_ROOM = 60;
export const TAB_BAR_ROOM = 56;
export const WIDE_FROM = 900;
/** How wide a page's content grows: in one column, and in two. */
export const MEASURE = { single: 720, double: 1200 };
