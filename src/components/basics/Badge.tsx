import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PILL_RADIUS, type Tone } from '@/constants/look';
import { useWellColour } from '@/hooks/useWellColour';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

/** A state in a word and an icon, so that colour is never its only sign. */
export function Badge({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }) {
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: useWellColour() }]}>
        <Icon name={icon} size={13} tone={tone} />
        <Words variant="caption" tone={tone} tabular style={styles.label}>
          {label}
        </Words>
      </View>
    </View>
  );
}

export function StateBadge({ labelKey, ...look }: { labelKey: ParseKeys; icon: IconName; tone: Tone }) {
  const { t } = useTranslation();
  return <Badge {...look} label={t(labelKey)} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
});
