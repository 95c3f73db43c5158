import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/basics/Card';
import { Icon } from '@/components/basics/Icon';
import { Words } from '@/components/basics/Words';
import { ColumnChart } from '@/components/figures/ColumnChart';
import { useFormats } from '@/hooks/useFormats';
import { monthNumber, shiftMonth, yearOf } from '@domain/calendar';
import type { Balance } from '@domain/calls/payments';

type YearsByMonthProps = Balance['months'][number] & { today: string };

export function YearsByMonth({ currency, thisYear, lastYear, today }: YearsByMonthProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [selected, setSelected] = useState(monthNumber(today) % 12);
  const monthAtIndex = (index: number) => shiftMonth(`${yearOf(today)}-01`, index);
  const series = [
    { year: yearOf(today) - 1, sums: lastYear, tone: 'muted', isHollow: true },
    { year: yearOf(today), sums: thisYear, tone: 'accent', isHollow: false },
  ] as const;
  const money = (cents = 0) => formats.money(cents, currency);

  const columns = thisYear.map((_, index) => ({
    label: formats.monthInitial(monthAtIndex(index)),
    description: series
      .map(({ year, sums }) => `${formats.monthName(monthAtIndex(index))} ${year}: ${money(sums[index])}`)
      .join(', '),
    bars: series.map(({ sums, tone, isHollow }) => ({ value: sums[index] ?? 0, tone, isHollow })),
  }));

  return (
    <Card heading={t('paidByMonth', { currency })}>
      <ColumnChart columns={columns} selected={selected} onSelect={setSelected}>
        <Words variant="strong" style={styles.month}>
          {formats.monthName(monthAtIndex(selected))}
        </Words>
        {series.map(({ year, sums, tone, isHollow }) => (
          <View key={year} style={styles.legend}>
            <Icon name={isHollow ? 'square-outline' : 'square'} size={12} tone={tone} />
            <Words variant="small" tone="muted" tabular>
              {year}
            </Words>
            <Words variant="control" tabular>
              {money(sums[selected])}
            </Words>
          </View>
        ))}
      </ColumnChart>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { textTransform: 'capitalize' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
