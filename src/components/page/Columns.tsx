import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/look';
import { useIsWide } from '@/hooks/useIsWide';

/** Holds two `Column`s: side by side on a wide screen, otherwise one above the other. */
export function Columns({ children }: { children: ReactNode }) {
  return <View style={[styles.stack, useIsWide() && styles.beside]}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }) {
  return <View style={[styles.stack, useIsWide() && styles.half]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
