import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { IconTile } from '@/components/basics/Tile';
import { TextButton } from '@/components/controls/TextButton';
import { Row } from '@/components/rows/Row';
import type { SongDetail } from '@domain/calls/songs';

export function MissingPlays({ song: { id, can } }: { song: SongDetail }) {
  const { t } = useTranslation();
  // Like tags, claims are for the songs in the member's repertoire.
  if (!can.tag) return null;
  const seeAll = <TextButton label={t('seeAll')} onPress={() => router.push('/claims')} />;
  return (
    <Card heading={t('missingPlays')} action={seeAll}>
      <Divided>
        <Row
          leading={<IconTile icon="flag" />}
          title={t('reportMissingPlay')}
          subtitle={t('reportMissingPlayHint')}
          onPress={() => router.push(`/song/${id}/missing-play`)}
        />
      </Divided>
    </Card>
  );
}
