import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { yearOf } from '@domain/calendar';
import type { Balance, Growth } from '@domain/calls/payments';
import { Card } from '../basics/Card';
import { Words } from '../basics/Words';
import { BigFigure } from '../figures/BigFigure';
import { ProportionBar } from '../figures/ProportionBar';
import { FactRow } from '../rows/FactRow';

function GrowthFigure({ percent }: Pick<Growth, 'percent'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const tone = !percent ? 'accent' : percent > 0 ? 'gain' : 'loss';
  return (
    <View accessible>
      <BigFigure text={percent === null ? t('newSinceLastYear') : formats.growth(percent)} tone={tone} />
      <Words variant="small" tone="muted">
        {t(percent === null ? 'growthNewHint' : 'growthAgainstLastYear')}
      </Words>
    </View>
  );
}

function GrowthCard({ growth, balance }: { growth: Growth; balance: Balance }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency, thisYearCents, lastYearCents } = growth;
  const year = yearOf(balance.today);
  const outstanding = balance.outstanding.find((money) => money.currency === currency);
  const longest = Math.max(thisYearCents, lastYearCents, 1);
  return (
    <Card heading={balance.growth.length > 1 ? t('royaltiesPaidIn', { currency }) : t('royaltiesPaid')}>
      <GrowthFigure percent={growth.percent} />
      <View style={styles.years}>
        <FactRow
          isStrong
          label={t('growthThisYear', { year })}
          value={formats.money(thisYearCents, currency)}
        />
        <ProportionBar proportion={thisYearCents / longest} />
        <FactRow
          label={t('growthLastYear', { year: year - 1 })}
          value={formats.money(lastYearCents, currency)}
        />
        <ProportionBar proportion={lastYearCents / longest} tone="muted" />
        {outstanding && (
          <FactRow label={t('dueNotYetPaid')} value={formats.money(outstanding.amountCents, currency)} />
        )}
      </View>
      <Words variant="caption" tone="muted" style={outstanding && styles.closer}>
        {t('growthBasis')}
      </Words>
    </Card>
  );
}

/** This year to date against last year, a card for each currency. */
export function GrowthCards({ balance }: { balance: Balance }) {
  return balance.growth.map((growth) => (
    <GrowthCard key={growth.currency} growth={growth} balance={balance} />
  ));
}

const styles = StyleSheet.create({
  years: { marginTop: -8 },
  closer: { marginTop: -GAP },
});
