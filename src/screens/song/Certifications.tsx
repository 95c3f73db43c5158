import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { IconTile } from '@/components/basics/Tile';
import { Words } from '@/components/basics/Words';
import { Row } from '@/components/rows/Row';
import { certificationName } from '@/components/songs/words';
import { useFormats } from '@/hooks/useFormats';
import type { SongDetail } from '@domain/calls/songs';

export function Certifications({ song: { id, certifications } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card heading={t('certifications')}>
      {certifications.length === 0 ? (
        <Words tone="muted">{t('noCertifications')}</Words>
      ) : (
        <Divided>
          {certifications.map((certification) => (
            <Row
              key={certification.id}
              leading={<IconTile icon="ribbon" />}
              title={certificationName(t, certification)}
              subtitle={t('certificationIssued', { date: formats.date(certification.issuedAt) })}
              onPress={() => router.push(`/song/${id}/certification/${certification.id}`)}
            />
          ))}
        </Divided>
      )}
    </Card>
  );
}
