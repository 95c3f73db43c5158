import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MARGIN, MEASURE } from '@/constants/look';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useHasBeen } from '@/hooks/useHasBeen';
import { usePalette } from '@/hooks/usePalette';
import { IsOnCard } from '@/hooks/useWellColour';
import { Words } from '../basics/Words';
import { IconButton } from '../controls/IconButton';
import { IsInSheet } from '../controls/TextWell';

const TALL = ['88%'];
const RADIUS = 20;
/** Without these, Android gives the sheet every drag, and a row of chips in it can't be scrolled. */
const UP_OR_DOWN = { activeOffsetY: [-8, 8], failOffsetX: [-8, 8] } satisfies Partial<BottomSheetProps>;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** For content that scrolls by itself, such as a long list. Otherwise the sheet is as high as its content. */
  isTall?: boolean;
  children: ReactNode;
}

// The library's own backdrop and background announce themselves in English, and as sliders.
const UNANNOUNCED = { accessible: false, accessibilityRole: null, accessibilityLabel: null } as const;

/** VoiceOver skips only what lies beside a modal view, so this outermost one must be it. */
function Layer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

function Backdrop(backdrop: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdrop}
      {...UNANNOUNCED}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: usePalette().card }]} />;
}

function Grip() {
  return <View style={[styles.grip, { backgroundColor: usePalette().muted }]} />;
}

function OpenedSheet({ title, isOpen, onClose, isTall = false, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MEASURE.single) / 2);
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const [isUp, setUp] = useState(false);

  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    // The library can lose an order that it gets while the sheet moves, so each waits for the last to end.
    if (isOpen === isPresented.current || isOpen === isUp) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modal.current?.present();
    else modal.current?.dismiss();
  }, [isOpen, isUp]);

  function handleDismiss() {
    setUp(false);
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const content = (
    <View
      role="dialog"
      aria-modal={isUp}
      aria-hidden={!isUp}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.content, isTall && styles.fill, { paddingBottom: insets.bottom + MARGIN }]}
    >
      <View style={styles.head}>
        <Words role="heading" aria-level={2} variant="section" style={styles.fill}>
          {title}
        </Words>
        <IconButton icon="close" tone="muted" label={t('close')} onPress={onClose} />
      </View>
      <IsOnCard value>
        <IsInSheet value>{children}</IsInSheet>
      </IsOnCard>
    </View>
  );
  return (
    <BottomSheetModal
      ref={modal}
      {...UNANNOUNCED}
      {...UP_OR_DOWN}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL : undefined}
      topInset={insets.top + MARGIN}
      keyboardBlurBehavior="restore"
      containerComponent={Layer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Grip}
      onChange={(index) => index >= 0 && setUp(true)}
      onDismiss={handleDismiss}
      style={{ marginHorizontal }}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet. Its content is mounted only while it shows, and gets new props a moment late: a field whose
 * `value` comes from outside the sheet would drop letters and lose its caret.
 */
export function Sheet(sheet: SheetProps) {
  return useHasBeen(sheet.isOpen) && <OpenedSheet {...sheet} />;
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  grip: { alignSelf: 'center', width: 36, height: 4, marginVertical: 8, borderRadius: 2, opacity: 0.5 },
  content: { gap: GAP, paddingHorizontal: MARGIN },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -4 },
  fill: { flex: 1 },
});
