import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip, ChipCloud } from '@/components/controls/Chip';
import { GrowthCards } from '@/components/money/GrowthCards';
import { MoneyToCome } from '@/components/money/MoneyToCome';
import { PaymentRow } from '@/components/money/PaymentRow';
import { Column, Columns } from '@/components/page/Columns';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { SectionHeading } from '@/components/page/SectionHeading';
import { usePages } from '@/hooks/usePages';
import { listPayments } from '@domain/calls/payments';
import { YearsByMonth } from './YearsByMonth';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const loaded = usePages(listPayments, {});
  const { data } = loaded;
  const overview = data && (
    <>
      <ChipCloud>
        <Chip icon="receipt" label={t('statementsTitle')} onPress={() => router.push('/statements')} />
        <Chip icon="calculator" label={t('incomeSummary')} onPress={() => router.push('/income')} />
      </ChipCloud>
      <Columns>
        <Column>
          <MoneyToCome next={data.next} balance={data} />
          <GrowthCards balance={data} />
        </Column>
        {data.months.length > 0 && (
          <Column>
            {data.months.map((months) => (
              <YearsByMonth key={months.currency} {...months} today={data.today} />
            ))}
          </Column>
        )}
      </Columns>
      {data.items.length > 0 && <SectionHeading title={t('paymentHistory')} />}
    </>
  );
  return (
    <ListPage
      isTab
      title={t('payments')}
      loaded={loaded}
      lead={overview}
      keyOf={({ id }) => id}
      renderRow={(payment) => <PaymentRow payment={payment} />}
      empty={
        <EmptyNotice icon="wallet" title={t('paymentHistoryEmpty')} text={t('paymentHistoryEmptyHint')} />
      }
    />
  );
}
