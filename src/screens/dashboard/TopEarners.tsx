import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/page/SectionHeading';
import { RankingCard } from '@/components/usages/RankingCard';
import { useFormats } from '@/hooks/useFormats';
import type { Period } from '@domain/calendar';
import type { Dashboard } from '@domain/calls/dashboard';

export function TopEarners({ songs, period }: { songs: Dashboard['topSongs']; period: Period }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const rankings = Object.entries(groupBy(songs, ({ currency }) => currency));
  const months = `${formats.shortMonth(period.from)} – ${formats.shortMonth(period.to)}`;
  return (
    <>
      <SectionHeading title={t('dashboardTopSongs')} onPress={() => router.navigate('/reports')} />
      {rankings.map(([currency, ranking]) => (
        <RankingCard
          key={currency}
          heading={rankings.length > 1 ? `${months} · ${currency}` : months}
          by="song"
          rows={ranking}
          scope={{ ...period, currency }}
        />
      ))}
    </>
  );
}
