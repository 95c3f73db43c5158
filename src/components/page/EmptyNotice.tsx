import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MARGIN } from '@/constants/look';
import { Icon, type IconName } from '../basics/Icon';
import { Words } from '../basics/Words';

const ICON_SIZE = 56;
const TEXT_WIDTH = 340;

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  text: string;
  /** The action that would fill the screen. */
  children?: ReactNode;
}

export function EmptyNotice({ icon, title, text, children }: EmptyNoticeProps) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={ICON_SIZE} />
      <Words role="heading" aria-level={2} variant="section" style={styles.words}>
        {title}
      </Words>
      <Words tone="muted" style={[styles.words, styles.text]}>
        {text}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: GAP, paddingHorizontal: MARGIN, paddingVertical: 64 },
  words: { width: '100%', maxWidth: TEXT_WIDTH, textAlign: 'center' },
  text: { marginTop: -4, marginBottom: 8 },
});
