import { SONG_TINTS } from '@/constants/look';

export const translucent = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The same song has the same tint on every screen and phone. */
export function songTint(songId: string): string {
  const hash = [...songId].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return SONG_TINTS[hash % SONG_TINTS.length]!;
}
