import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/basics/Card';
import { Icon } from '@/components/basics/Icon';
import { Words } from '@/components/basics/Words';
import { TextButton } from '@/components/controls/TextButton';
import { GAP } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/hooks/usePalette';
import { localDate, localTime } from '@/utils/localDate';
import type { SongEvent } from '@domain/calls/songs';
import { EVENT_LOOKS } from './eventLooks';

const EVENTS_AT_FIRST = 6;

function Step({ event, at, name, reason, isLast }: SongEvent & { isLast: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const backgroundColor = usePalette().well;
  const { icon, tone, labelKey } = EVENT_LOOKS[event];

  return (
    <View accessible style={styles.step}>
      <View style={styles.rail}>
        <Icon name={icon} tone={tone} />
        {!isLast && <View style={[styles.thread, { backgroundColor }]} />}
      </View>
      <View style={styles.words}>
        <Words variant="strong">{t(labelKey, { name })}</Words>
        {reason && <Words variant="small">{reason}</Words>}
        <Words variant="small" tone="muted" tabular>
          {formats.date(localDate(at))}, {localTime(at)}
        </Words>
      </View>
    </View>
  );
}

/** What has happened to the song, the latest first. */
export function SongTimeline({ events }: { events: SongEvent[] }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(EVENTS_AT_FIRST);
  const shown = events.slice(-count).reverse();
  const seeAll = events.length > count && (
    <TextButton label={t('seeAll')} onPress={() => setCount(Infinity)} />
  );
  return (
    <Card heading={t('songTimeline')} action={seeAll}>
      {shown.map((event, index) => (
        <Step key={index} {...event} isLast={index === shown.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: GAP },
  rail: { alignItems: 'center', gap: 4 },
  thread: { flex: 1, width: 2, marginBottom: 4 - GAP, borderRadius: 1 },
  words: { flex: 1, gap: 2 },
});
