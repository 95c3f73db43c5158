import { memo } from 'react';
import type { Facet } from '@/utils/facets';
import type { BroadcastReport, OnlineReport } from '@domain/calls/reports';
import { BroadcastFigures } from './BroadcastFigures';
import { NoPlays } from './NoPlays';
import { OnlineFigures } from './OnlineFigures';
import { QuarterlyTrend } from './QuarterlyTrend';

interface ReportFiguresProps {
  report: BroadcastReport | OnlineReport;
  facets: Facet[];
}

export const ReportFigures = memo(function ReportFigures({ report, facets }: ReportFiguresProps) {
  const { from, to, currency, lines } = report;
  if (!currency) return <NoPlays />;
  const isOnline = 'trend' in report;
  const scope = { medium: isOnline ? 'online' : 'broadcast', facets, from, to, currency } as const;
  if (lines === 0) {
    return (
      <>
        <NoPlays />
        {/* The trend does not follow the period, so it has something to say even where the period has not. */}
        {isOnline && <QuarterlyTrend trend={report.trend} scope={scope} />}
      </>
    );
  }
  return isOnline ? (
    <OnlineFigures report={report} scope={scope} />
  ) : (
    <BroadcastFigures report={report} scope={scope} />
  );
});
