import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { SongTile } from '@/components/basics/Tile';
import { SectionHeading } from '@/components/page/SectionHeading';
import { RankRow } from '@/components/rows/RankRow';
import { useFormats } from '@/hooks/useFormats';
import { rankingLink, usagesLink } from '@/utils/usageScope';
import type { Period } from '@domain/calendar';
import type { Dashboard } from '@domain/calls/dashboard';

export function TopEarners({ songs, period }: { songs: Dashboard['topSongs']; period: Period }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const rankings = Object.entries(groupBy(songs, ({ currency }) => currency));
  const months = `${formats.shortMonth(period.from)} – ${formats.shortMonth(period.to)}`;
  return (
    <>
      <SectionHeading
        title={t('dashboardTopSongs')}
        onPress={() => router.push(rankingLink('song', { ...period, currency: songs[0]?.currency }))}
      />
      {rankings.map(([currency, ranking]) => (
        <Card key={currency} heading={rankings.length > 1 ? `${months} · ${currency}` : months}>
          <Divided>
            {ranking.map(({ songId, title, amountCents }, index) => (
              <RankRow
                key={songId}
                rank={index + 1}
                leading={<SongTile songId={songId} title={title} />}
                title={title}
                figure={formats.money(amountCents, currency)}
                proportion={amountCents / Math.abs(ranking[0]!.amountCents)}
                onPress={() => router.push(usagesLink({ ...period, currency, songId, title }))}
              />
            ))}
          </Divided>
        </Card>
      ))}
    </>
  );
}
