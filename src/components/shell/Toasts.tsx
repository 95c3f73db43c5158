import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { CARD_RADIUS, GAP, HEADER_ROOM, MARGIN } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { useNoticeStore, withdrawNotice, type Notice } from '@/store/noticeStore';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { TextButton } from '../controls/TextButton';

const SHOWN_MS = { done: 3000, failed: 10_000 };
const MOST_WIDTH = 480;

// The library's own action is no button to a screen reader, so the toast's body is ours.
function ToastBody({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { kind, message, onRetry } = notice;
  function handleRetry() {
    withdrawNotice(notice);
    onRetry?.();
  }
  return (
    <View style={styles.frame}>
      <View role="alert" style={[styles.toast, { backgroundColor: usePalette().well }]}>
        {kind === 'done' ? (
          <Icon name="checkmark-circle" tone="gain" />
        ) : (
          <Icon name="alert-circle" tone="loss" />
        )}
        <Words variant="control" style={styles.message}>
          {message}
        </Words>
        {onRetry && <TextButton label={t('retry')} onPress={handleRetry} />}
      </View>
    </View>
  );
}

export function Toasts() {
  const notice = useNoticeStore((state) => state.notice);
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const id = toast.custom(<ToastBody notice={notice} />, { duration: SHOWN_MS[notice.kind] });
    return () => void toast.dismiss(id);
  }, [notice]);
  // Under the header, so that Back stays in reach.
  return <Toaster position="top-center" offset={useSafeAreaInsets().top + HEADER_ROOM} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    width: '100%',
    maxWidth: MOST_WIDTH,
    paddingHorizontal: MARGIN,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  message: { flex: 1, paddingVertical: GAP },
});
