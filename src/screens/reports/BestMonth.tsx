import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { useFormats } from '@/hooks/useFormats';
import type { FigureScope } from '@/utils/usageScope';
import { monthAt, monthNumber, monthPeriod, overlapOf, yearOf, yearPeriod } from '@domain/calendar';
import type { BroadcastReport } from '@domain/calls/reports';
import { PeriodsChart } from './PeriodsChart';

/** A longer period shows only the year of its best month. */
const MOST_MONTHS = 18;

export function BestMonth({ report, scope }: { report: BroadcastReport; scope: FigureScope }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const best = report.bestMonth?.month;
  if (!best) return null;

  const isLong = monthNumber(report.to) - monthNumber(report.from) >= MOST_MONTHS;
  const shown = isLong ? overlapOf(report, yearPeriod(yearOf(best))) : report;
  const months = range(monthNumber(shown.from), monthNumber(shown.to) + 1).map(monthAt);
  const periods = months.map((month) => {
    const { plays = 0, amountCents = 0 } = report.months.find((figures) => figures.month === month) ?? {};
    return {
      ...overlapOf(report, monthPeriod(month)),
      amountCents,
      label: formats.monthInitial(month),
      note: t('playCount', { count: plays }),
      look: { isHollow: month !== best },
    };
  });
  return (
    <Card heading={t('bestMonth')}>
      <Words variant="section">{formats.month(best)}</Words>
      <PeriodsChart periods={periods} firstSelected={months.indexOf(best)} scope={scope} />
    </Card>
  );
}
