import { useTranslation } from 'react-i18next';
import { BelowFold } from '@/components/page/BelowFold';
import { Column, Columns } from '@/components/page/Columns';
import { RankingCard } from '@/components/usages/RankingCard';
import type { FigureScope } from '@/utils/usageScope';
import type { OnlineReport } from '@domain/calls/reports';
import { HeadlineFigures } from './HeadlineFigures';
import { QuarterlyTrend } from './QuarterlyTrend';
import { WhatChanged } from './WhatChanged';

const counted = <Row extends { streams: number }>(row: Row) => ({ ...row, count: row.streams });

export function OnlineFigures({ report, scope }: { report: OnlineReport; scope: FigureScope }) {
  const { t } = useTranslation();
  const { dsps, songs, countries } = report;
  return (
    <>
      <HeadlineFigures total={counted(report)} scope={scope} />
      <Columns>
        <Column>
          <RankingCard heading={t('earningsByDsp')} by="dsp" rows={dsps.map(counted)} scope={scope} />
          <BelowFold>
            <RankingCard
              heading={t('mostProfitableSongs')}
              by="song"
              rows={songs.map(counted)}
              scope={scope}
            />
          </BelowFold>
        </Column>
        <Column>
          <BelowFold>
            <QuarterlyTrend trend={report.trend} scope={scope} />
            <WhatChanged total={counted(report)} comparison={report.comparison} scope={scope} />
            <RankingCard
              heading={t('earningsByCountry')}
              by="country"
              rows={countries.map(counted)}
              scope={scope}
            />
          </BelowFold>
        </Column>
      </Columns>
    </>
  );
}
