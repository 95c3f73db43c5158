import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/basics/Badge';
import { AmountHero } from '@/components/money/AmountHero';
import { usePaymentState } from '@/components/money/usePaymentState';
import { useFormats } from '@/hooks/useFormats';
import type { Payment } from '@domain/calls/payments';

export function PaymentHero({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const state = usePaymentState(payment);
  const { paidAt, dueDate } = payment;
  return (
    <AmountHero
      reference={payment.ref}
      amount={formats.money(payment.amountCents, payment.currency)}
      caption={paidAt ? formats.longDate(paidAt) : t('paymentDueOn', { date: formats.longDate(dueDate) })}
      badge={<Badge {...state} />}
    />
  );
}
