import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import type { Payment } from '@domain/calls/payments';
import { IconTile } from '../basics/Tile';
import { RowCard } from '../rows/Row';
import { usePaymentState } from './usePaymentState';

export const PaymentRow = memo(function PaymentRow({ payment, title }: { payment: Payment; title?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { label, icon, tone } = usePaymentState(payment);
  const date = formats.date(payment.paidAt ?? payment.dueDate);
  return (
    <RowCard
      leading={<IconTile icon={icon} tone={tone} />}
      title={title ?? date}
      subtitle={compact([label, payment.isOverdue && t('paymentOverdue'), title && date]).join(' · ')}
      figure={formats.money(payment.amountCents, payment.currency)}
      figureTone={payment.state === 'failed' ? 'muted' : 'text'}
      onPress={() => router.push(`/payment/${payment.id}`)}
    />
  );
});
