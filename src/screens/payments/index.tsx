import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { GrowthCards } from '@/components/money/GrowthCards';
import { MoneyToCome } from '@/components/money/MoneyToCome';
import { PaymentRow } from '@/components/money/PaymentRow';
import { BelowFold } from '@/components/page/BelowFold';
import { Column, Columns } from '@/components/page/Columns';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { SectionHeading } from '@/components/page/SectionHeading';
import { usePages } from '@/hooks/usePages';
import type { Answer } from '@domain/calls/call';
import { listPayments } from '@domain/calls/payments';
import { YearsByMonth } from './YearsByMonth';

const Overview = memo(function Overview({ data }: { data: Answer<typeof listPayments> }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipRow>
        <Chip icon="receipt" label={t('statementsTitle')} onPress={() => router.push('/statements')} />
        <Chip icon="calculator" label={t('incomeSummary')} onPress={() => router.push('/income')} />
      </ChipRow>
      <MoneyToCome next={data.next} balance={data} />
      {data.growth.length + data.months.length > 0 && (
        <Columns>
          <Column>
            <GrowthCards balance={data} />
          </Column>
          <Column>
            <BelowFold>
              {data.months.map((months) => (
                <YearsByMonth key={months.currency} {...months} today={data.today} />
              ))}
            </BelowFold>
          </Column>
        </Columns>
      )}
      {data.items.length > 0 && <SectionHeading title={t('paymentHistory')} />}
    </>
  );
});

export function PaymentsScreen() {
  const { t } = useTranslation();
  const loaded = usePages(listPayments, {});
  return (
    <ListPage
      isTab
      title={t('payments')}
      loaded={loaded}
      lead={loaded.data && <Overview data={loaded.data} />}
      keyOf={({ id }) => id}
      renderRow={(payment) => <PaymentRow payment={payment} />}
      empty={
        <EmptyNotice icon="wallet" title={t('paymentHistoryEmpty')} text={t('paymentHistoryEmptyHint')} />
      }
    />
  );
}
