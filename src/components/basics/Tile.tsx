import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BRAND } from '@/constants/brand';
import { FONTS, type Tone } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { songTint } from '@/utils/colour';
import { contentTypeOf } from '@domain/attachments';
import { UNKNOWN_COUNTRY } from '@domain/countries';
import { Icon, type IconName } from './Icon';

const SIZE = 44;
/** From a capital letter to its regional indicator, two of which make a flag. */
const TO_FLAG_LETTER = 0x1f1e6 - 'A'.charCodeAt(0);

function Tile({ colour, size = SIZE, children }: { colour?: string; size?: number; children: ReactNode }) {
  const { well } = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 5, backgroundColor: colour ?? well };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }) {
  return (
    <Tile>
      <Icon name={icon} size={22} tone={tone} />
    </Tile>
  );
}

export function FileTile({ fileName }: { fileName: string }) {
  return <IconTile icon={contentTypeOf(fileName).startsWith('audio/') ? 'musical-notes' : 'document-text'} />;
}

export function FlagTile({ country }: { country: string }) {
  if (country === UNKNOWN_COUNTRY) return <IconTile icon="earth" />;
  return (
    <Tile>
      <Text allowFontScaling={false} style={styles.flag}>
        {String.fromCodePoint(...[...country].map((letter) => letter.charCodeAt(0) + TO_FLAG_LETTER))}
      </Text>
    </Tile>
  );
}

function initialsOf(title: string) {
  const initials = title.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || '♪';
}

export function SongTile({ songId, title, size = SIZE }: { songId: string; title: string; size?: number }) {
  return (
    <Tile colour={songTint(songId)} size={size}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.36 }]}>
        {initialsOf(title)}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  flag: { fontSize: 24 },
  initials: { fontFamily: FONTS.bold, color: BRAND.ink },
});
