import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, TAB_BAR_ROOM } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';

/** A page's main buttons, which ride on the keyboard while it is open. */
export function PageFooter({ isTab, style, children }: ViewProps & { isTab?: boolean }) {
  const roomBelow = useSafeAreaInsets().bottom + (isTab ? TAB_BAR_ROOM : 0);
  const backgroundColor = usePalette().page;
  return (
    <KeyboardStickyView offset={{ opened: roomBelow }} style={{ backgroundColor }}>
      <View style={[styles.footer, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingVertical: GAP },
});
