import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import type { FigureScope } from '@/utils/usageScope';
import { quarterPeriod, yearOf } from '@domain/calendar';
import type { OnlineReport } from '@domain/calls/reports';
import { PeriodsChart } from './PeriodsChart';

export function QuarterlyTrend({ trend, scope }: { trend: OnlineReport['trend']; scope: FigureScope }) {
  const { t } = useTranslation();
  const periods = trend.map(({ quarter, amountCents }, index) => {
    const number = quarter.slice(-1);
    const isInProgress = index === trend.length - 1;
    return {
      ...quarterPeriod(quarter),
      amountCents,
      label: t('quarterShort', { number }) + (index === 0 || number === '1' ? `\n${yearOf(quarter)}` : ''),
      note: isInProgress ? t('quarterInProgress') : undefined,
      look: { isHollow: isInProgress },
    };
  });
  const latest = trend.findLastIndex(({ amountCents }) => amountCents !== 0);
  return (
    <Card heading={t('quarterlyTrend')}>
      <PeriodsChart periods={periods} firstSelected={latest < 0 ? trend.length - 1 : latest} scope={scope} />
    </Card>
  );
}
