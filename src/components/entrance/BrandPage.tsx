import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BRAND } from '@/constants/brand';
import { GAP, MARGIN, PALETTES } from '@/constants/look';
import { InPalette } from '@/hooks/usePalette';
import { BrandMark } from '../basics/BrandMark';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable } from '../controls/Tappable';
import { StatusCapsule } from '../page/StatusCapsule';
import { LocaleChoice } from '../sheets/LocaleChoice';

const COLUMN_WIDTH = 400;
const MARK_SIZE = 64;
/** Keeps the form's button in view above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

/** The frame of every screen outside a session. */
export function BrandPage({ subtitle, children }: { subtitle: string; children: ReactNode }) {
  return (
    <LinearGradient role="main" colors={[PALETTES.brand.page, BRAND.deep]} style={styles.fill}>
      <StatusBar style="light" />
      <InPalette value={PALETTES.brand}>
        <SafeAreaView style={styles.fill}>
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.column}
          >
            <StatusCapsule outdatedSince={null} />
            <View style={styles.middle}>
              <View style={styles.head}>
                <BrandMark size={MARK_SIZE} />
                <Words role="heading" aria-level={1} variant="title">
                  Songtally
                </Words>
                <Words tone="muted" style={styles.subtitle}>
                  {subtitle}
                </Words>
              </View>
              {children}
            </View>
            <LocaleChoice>
              {({ label, name, open }) => (
                <Tappable aria-label={`${label}: ${name}`} onPress={open} style={styles.language}>
                  <Icon name="language" size={18} />
                  <Words variant="control">{name}</Words>
                  <Icon name="chevron-down" size={16} tone="muted" />
                </Tappable>
              )}
            </LocaleChoice>
          </KeyboardAwareScrollView>
        </SafeAreaView>
      </InPalette>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: 24,
    paddingVertical: GAP,
  },
  middle: { flexGrow: 1, justifyContent: 'center', gap: MARGIN, paddingVertical: GAP },
  head: { alignItems: 'center', gap: 6, marginBottom: GAP },
  subtitle: { maxWidth: '100%', textAlign: 'center' },
  language: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 6 },
});
