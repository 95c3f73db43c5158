import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { BigFigure } from '@/components/figures/BigFigure';
import { useFormats } from '@/hooks/useFormats';
import type { UsageTotal } from '@domain/calls/usages';

/** What the whole filter adds up to, however little of the list has loaded. */
export function UsageTotals({ totals }: { totals: UsageTotal[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const countsOf = ({ plays, streams }: UsageTotal) =>
    compact([plays && t('playCount', { count: plays }), streams && t('streamCount', { count: streams })]);
  return (
    <Card heading={t('usagesInAll')}>
      {totals.map((total) => (
        <View key={total.currency} accessible>
          <BigFigure text={formats.money(total.amountCents, total.currency)} size={28} />
          <Words tone="muted" tabular>
            {countsOf(total).join(' · ')}
          </Words>
        </View>
      ))}
    </Card>
  );
}
