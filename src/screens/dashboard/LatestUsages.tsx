import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { Tappable } from '@/components/controls/Tappable';
import { SectionHeading } from '@/components/page/SectionHeading';
import { UsageRow } from '@/components/usages/UsageRow';
import type { Usage } from '@domain/calls/usages';

export function LatestUsages({ usages }: { usages: Usage[] }) {
  const { t } = useTranslation();
  const handleOpen = () => router.push('/usages');
  return (
    <>
      <SectionHeading title={t('dashboardLatestUsages')} onPress={handleOpen} />
      <Tappable onPress={handleOpen}>
        <Card>
          <Divided>
            {usages.map((usage) => (
              <UsageRow key={usage.id} usage={usage} isInCard />
            ))}
          </Divided>
        </Card>
      </Tappable>
    </>
  );
}
