import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, PILL_RADIUS } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { useIsOnline } from '@/hooks/useLoaded';
import { useWellColour } from '@/hooks/useWellColour';
import { localDate, localTime } from '@/utils/localDate';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';

/** Says that the phone is offline, and how old the figures below are where they may be out of date. */
export function StatusCapsule({ outdatedSince }: { outdatedSince: number | null }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const backgroundColor = useWellColour();
  const isOnline = useIsOnline();
  if (isOnline && outdatedSince === null) return null;

  const age =
    outdatedSince !== null &&
    t('lastUpdated', { date: formats.date(localDate(outdatedSince)), time: localTime(outdatedSince) });
  return (
    <View role="status" aria-live="polite" style={[styles.capsule, { backgroundColor }]}>
      <Icon name={isOnline ? 'time' : 'cloud-offline'} size={15} tone="waiting" />
      <Words variant="caption" style={styles.words}>
        {compact([!isOnline && t('offline'), age]).join(' · ')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    maxWidth: '100%',
    marginBottom: GAP,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: PILL_RADIUS,
  },
  words: { flexShrink: 1 },
});
