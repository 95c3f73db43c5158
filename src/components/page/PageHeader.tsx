import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_ROOM } from '@/constants/look';
import { Words } from '../basics/Words';
import { IconButton } from '../controls/IconButton';

/** Lines an icon, not its larger touch target, up with the page's margin. */
const ICON_INSET = 10;

export interface PageHeaderProps {
  title: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;

  actions?: ReactNode;
}

/** A screen that was opened by a link has nothing behind it. */
export const leaveScreen = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function PageHeader({ title, isTab, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton icon="chevron-back" label={t('back')} onPress={leaveScreen} style={styles.back} />
      )}
      <Words
        role="heading"
        aria-level={1}
        variant={isTab ? 'title' : 'section'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Words>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: HEADER_ROOM, paddingVertical: 4 },
  back: { marginLeft: -ICON_INSET - 4 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -ICON_INSET },
});
