import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import type { Usage } from '@domain/calls/usages';
import { UNKNOWN_COUNTRY } from '@domain/countries';
import { mediumOf } from '@domain/usage';
import { Icon } from '../basics/Icon';
import { SongTile } from '../basics/Tile';
import { Words } from '../basics/Words';
import { Row, RowCard } from '../rows/Row';
import { CHANNEL_TYPE_LOOKS, COUNT_KEYS } from './channelTypes';

/** One play or one line of streams: a card of its own, unless it stands inside one. */
export const UsageRow = memo(function UsageRow({ usage, isInCard }: { usage: Usage; isInCard?: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { songId, songTitle, channelType, channel, dsp, show, country, amountMicros, currency } = usage;
  const { icon, labelKey } = CHANNEL_TYPE_LOOKS[channelType];
  const count = usage.streams ?? usage.plays ?? 0;
  const isCorrection = amountMicros < 0;
  const showsCount = isCorrection ? count !== 0 : usage.plays !== 1;
  const when = compact([
    formats.playedAt(usage.playedAt),
    showsCount && t(COUNT_KEYS[mediumOf(channelType)], { count }),
    isCorrection && t('correction'),
  ]);
  const territory = country === UNKNOWN_COUNTRY ? formats.country(country) : country;
  const where = compact([dsp !== channel && dsp, channel, show, territory]).join(' · ');
  const Container = isInCard ? Row : RowCard;

  return (
    <Container
      leading={<SongTile songId={songId} title={songTitle} />}
      title={songTitle}
      figure={formats.lineMoney(amountMicros, currency)}
      figureTone={isCorrection ? 'loss' : 'text'}
    >
      <View style={styles.details}>
        <Words variant="small" tone="muted" tabular>
          {when.join(' · ')}
        </Words>
        <View style={styles.source}>
          <View accessible role="img" aria-label={t(labelKey)} style={styles.icon}>
            <Icon name={icon} size={14} />
          </View>
          <Words variant="small" tone="muted" style={styles.where}>
            {where}
          </Words>
        </View>
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  details: { marginTop: -4, gap: 1 },
  source: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 2 },
  where: { flex: 1 },
});
