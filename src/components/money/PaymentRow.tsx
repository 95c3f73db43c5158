import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import type { Payment } from '@domain/calls/payments';
import { IconTile } from '../basics/Tile';
import { RowCard } from '../rows/Row';
import { PAYMENT_STATE_LOOKS } from './paymentStates';

export const PaymentRow = memo(function PaymentRow({ payment, title }: { payment: Payment; title?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { labelKey, icon, tone } = PAYMENT_STATE_LOOKS[payment.state];
  const date = formats.date(payment.paidAt ?? payment.dueDate);
  return (
    <RowCard
      leading={<IconTile icon={icon} tone={tone} />}
      title={title ?? date}
      subtitle={compact([t(labelKey), payment.isOverdue && t('paymentOverdue'), title && date]).join(' · ')}
      figure={formats.money(payment.amountCents, payment.currency)}
      figureTone={payment.state === 'failed' ? 'muted' : 'text'}
      onPress={() => router.push(`/payment/${payment.id}`)}
    />
  );
});
