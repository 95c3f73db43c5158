import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { FlagTile } from '@/components/basics/Tile';
import { Tappable } from '@/components/controls/Tappable';
import { SectionHeading } from '@/components/page/SectionHeading';
import { Row } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import type { Usage } from '@domain/calls/usages';

export function LatestUsages({ usages }: { usages: Usage[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const handleOpen = () => router.push('/usages');
  return (
    <>
      <SectionHeading title={t('dashboardLatestUsages')} onPress={handleOpen} />
      <Tappable onPress={handleOpen}>
        <Card>
          <Divided>
            {usages.map((usage) => (
              <Row
                key={usage.id}
                leading={<FlagTile country={usage.country} />}
                title={usage.songTitle}
                subtitle={usage.channel}
                figure={formats.lineMoney(usage.amountMicros, usage.currency)}
                note={usage.playedAt}
              />
            ))}
          </Divided>
        </Card>
      </Tappable>
    </>
  );
}
