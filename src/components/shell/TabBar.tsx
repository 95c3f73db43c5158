import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEASURE, TAB_BAR_ROOM } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable } from '../controls/Tappable';

export const TABS = [
  { name: 'index', icon: 'home', labelKey: 'dashboard' },
  { name: 'reports', icon: 'stats-chart', labelKey: 'reports' },
  { name: 'payments', icon: 'wallet', labelKey: 'payments' },
  { name: 'repertoire', icon: 'musical-notes', labelKey: 'repertoire' },
  { name: 'settings', icon: 'settings', labelKey: 'settings' },
] as const;

type TabProps = (typeof TABS)[number] & Pick<BottomTabBarProps, 'navigation'> & { isOn: boolean };

const Tab = memo(function Tab({ name, icon, labelKey, isOn, navigation }: TabProps) {
  const { t } = useTranslation();
  const tone = isOn ? 'accent' : 'muted';
  return (
    <Tappable role="tab" aria-selected={isOn} onPress={() => navigation.navigate(name)} style={styles.tab}>
      <Icon name={icon} size={24} tone={tone} />
      <Words variant={isOn ? 'control' : 'caption'} tone={tone} allowFontScaling={false} style={styles.label}>
        {t(labelKey)}
      </Words>
    </Tappable>
  );
});

/** Tabs share the width by their labels, so that a long one fits a small phone whole. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const backgroundColor = usePalette().page;
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={{ backgroundColor, paddingBottom: insets.bottom }}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab key={tab.name} {...tab} isOn={tab.name === current} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MEASURE.single,
    paddingHorizontal: 4,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, minHeight: TAB_BAR_ROOM },
  label: { fontSize: 10.5, lineHeight: 14 },
});
