import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import type { Balance, Payment } from '@domain/calls/payments';
import { IconTile } from '../basics/Tile';
import { Tappable } from '../controls/Tappable';
import { RowCard } from '../rows/Row';
import { NextPaymentCard } from './NextPaymentCard';
import { PaymentNotice } from './PaymentNotice';
import { PaymentRow } from './PaymentRow';

/** All that the member is still to be paid: the next payment, others of its day, and what waits for one. */
export function MoneyToCome({ next, balance }: { next: Payment | null; balance: Balance }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { alsoDue, failed, unscheduled } = balance;
  return (
    <>
      {next ? (
        <NextPaymentCard payment={next} />
      ) : (
        <RowCard
          leading={<IconTile icon="wallet" />}
          title={t('noPaymentsScheduled')}
          subtitle={t('noPaymentsScheduledHint')}
        />
      )}
      {next && <PaymentNotice payment={next} />}
      {alsoDue.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} title={t('paymentAlsoDue')} />
      ))}
      {failed && (
        <Tappable onPress={() => router.push(`/payment/${failed.id}`)}>
          <PaymentNotice payment={failed} />
        </Tappable>
      )}
      {unscheduled.map(({ currency, amountCents, statementCount }) => (
        <RowCard
          key={currency}
          leading={<IconTile icon="file-tray-full" />}
          title={t('notYetScheduled')}
          subtitle={t('statementCount', { count: statementCount })}
          figure={formats.money(amountCents, currency)}
          onPress={() => router.push('/statements?only=unscheduled')}
        />
      ))}
    </>
  );
}
