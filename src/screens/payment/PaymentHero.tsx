import { useTranslation } from 'react-i18next';
import { StateBadge } from '@/components/basics/Badge';
import { AmountHero } from '@/components/money/AmountHero';
import { PAYMENT_STATE_LOOKS } from '@/components/money/paymentStates';
import { useFormats } from '@/hooks/useFormats';
import type { Payment } from '@domain/calls/payments';

export function PaymentHero({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const formats = useFormats();

  const { paidAt, dueDate } = payment;
  return (
    <AmountHero
      reference={payment.ref}
      amount={formats.money(payment.amountCents, payment.currency)}
      caption={paidAt ? formats.longDate(paidAt) : t('paymentDueOn', { date: formats.longDate(dueDate) })}
      badge={<StateBadge {...PAYMENT_STATE_LOOKS[payment.state]} />}
    />
  );
}
