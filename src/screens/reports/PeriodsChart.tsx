import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/basics/Icon';
import { Words } from '@/components/basics/Words';
import { Tappable } from '@/components/controls/Tappable';
import { ColumnChart, type ChartColumn } from '@/components/figures/ColumnChart';
import { useFormats } from '@/hooks/useFormats';
import { usePeriodName } from '@/hooks/usePeriodName';
import { usagesLink, type FigureScope } from '@/utils/usageScope';
import type { Period } from '@domain/calendar';

interface EarningPeriod extends Period {
  label: string;
  amountCents: number;
  /** Said after the amount. */
  note?: string;
  look?: Omit<ChartColumn['bars'][number], 'value'>;
}

interface PeriodsChartProps {
  periods: EarningPeriod[];
  /** The period that is read out until another is touched. */
  firstSelected: number;
  scope: FigureScope;
}

/** Earnings by month or quarter. The selected one is read out below, and leads to its lines. */
export function PeriodsChart({ periods, firstSelected, scope }: PeriodsChartProps) {
  const formats = useFormats();
  const nameOf = usePeriodName();
  const [touchedFrom, setTouchedFrom] = useState<string>();
  const selected = periods.find(({ from }) => from === touchedFrom) ?? periods[firstSelected]!;
  const amountOf = ({ amountCents }: EarningPeriod) => formats.money(amountCents, scope.currency);
  const captionOf = (period: EarningPeriod) =>
    period.note ? `${nameOf(period)} · ${period.note}` : nameOf(period);
  const columns = periods.map((period) => ({
    label: period.label,
    description: `${captionOf(period)}: ${amountOf(period)}`,
    bars: [{ value: period.amountCents, ...period.look }],
  }));

  return (
    <ColumnChart
      columns={columns}
      selected={periods.indexOf(selected)}
      onSelect={(index) => setTouchedFrom(periods[index]?.from)}
    >
      <Tappable onPress={() => router.push(usagesLink({ ...scope, from: selected.from, to: selected.to }))}>
        <Words variant="small" tone="muted">
          {captionOf(selected)}
        </Words>
        <View style={styles.amount}>
          <Words variant="section" tabular>
            {amountOf(selected)}
          </Words>
          <Icon name="arrow-forward-circle" />
        </View>
      </Tappable>
    </ColumnChart>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
