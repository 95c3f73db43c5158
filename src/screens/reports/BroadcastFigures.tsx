import { useTranslation } from 'react-i18next';
import { BelowFold } from '@/components/page/BelowFold';
import { Column, Columns } from '@/components/page/Columns';
import { RankingCard } from '@/components/usages/RankingCard';
import type { FigureScope } from '@/utils/usageScope';
import type { BroadcastReport } from '@domain/calls/reports';
import { BestMonth } from './BestMonth';
import { HeadlineFigures } from './HeadlineFigures';
import { OnAirHours } from './OnAirHours';
import { WhatChanged } from './WhatChanged';

const counted = <Row extends { plays: number }>(row: Row) => ({ ...row, count: row.plays });

export function BroadcastFigures({ report, scope }: { report: BroadcastReport; scope: FigureScope }) {
  const { t } = useTranslation();
  const { countries, channels, songs, shows } = report;
  return (
    <>
      <HeadlineFigures total={counted(report)} scope={scope} />
      <Columns>
        <Column>
          <RankingCard
            heading={t('playsByCountry')}
            by="country"
            rows={countries.map(counted)}
            scope={scope}
          />
          <BelowFold>
            <RankingCard
              heading={t('topRadioChannels')}
              by="channel"
              rows={channels.radio.map(counted)}
              scope={{ ...scope, channelType: 'radio' }}
            />
            <RankingCard
              heading={t('topTvChannels')}
              by="channel"
              rows={channels.tv.map(counted)}
              scope={{ ...scope, channelType: 'tv' }}
            />
            <BestMonth report={report} scope={scope} />
          </BelowFold>
        </Column>
        <Column>
          <BelowFold>
            <RankingCard heading={t('mostPlayedSongs')} by="song" rows={songs.map(counted)} scope={scope} />
            <WhatChanged total={counted(report)} comparison={report.comparison} scope={scope} />
            <OnAirHours hours={report.hours} />
            <RankingCard heading={t('topShows')} by="show" rows={shows.map(counted)} scope={scope} />
          </BelowFold>
        </Column>
      </Columns>
    </>
  );
}
