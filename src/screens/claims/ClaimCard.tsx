import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateBadge } from '@/components/basics/Badge';
import { Callout } from '@/components/basics/Callout';
import { Card } from '@/components/basics/Card';
import { SongTile } from '@/components/basics/Tile';
import { Words } from '@/components/basics/Words';
import { Row } from '@/components/rows/Row';
import { GAP } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { localDate } from '@/utils/localDate';
import type { Claim } from '@domain/calls/claims';

const STATUS_LOOKS = {
  open: { icon: 'hourglass', tone: 'waiting', labelKey: 'claimOpen' },
  accepted: { icon: 'checkmark-circle', tone: 'gain', labelKey: 'claimAccepted' },
  declined: { icon: 'close-circle', tone: 'loss', labelKey: 'claimDeclined' },
} as const;

export const ClaimCard = memo(function ClaimCard({ claim }: { claim: Claim }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { songId, songTitle, channel, country, playedAt, answer, answeredAt } = claim;

  const dayOf = (moment: string) => formats.date(localDate(moment));
  return (
    <Card style={styles.card}>
      <Row
        leading={<SongTile songId={songId} title={songTitle} />}
        title={songTitle}
        subtitle={formats.playedAt(playedAt)}
        onPress={() => router.push(`/song/${songId}`)}
        style={styles.play}
      >
        <Words variant="small" tone="muted" style={styles.place}>
          {channel} · {formats.country(country)}
        </Words>
      </Row>
      <View style={styles.standing}>
        <StateBadge {...STATUS_LOOKS[claim.status]} />
        <Words variant="caption" tone="muted">
          {t('claimSentOn', { date: dayOf(claim.createdAt) })}
        </Words>
      </View>
      {answer && answeredAt && (
        <Callout icon="chatbubble" title={t('claimAnsweredOn', { date: dayOf(answeredAt) })} text={answer} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: GAP },
  play: { paddingVertical: 0 },
  place: { marginTop: -6 },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
