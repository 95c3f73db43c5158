import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Payment } from '@domain/calls/payments';
import { Callout } from '../basics/Callout';

/** What a failed or overdue payment means for the member. Any other needs no explaining. */
export function PaymentNotice({ payment, isResolved = false }: { payment: Payment; isResolved?: boolean }) {
  const { t } = useTranslation();
  if (payment.state === 'failed') {
    const meaning = t(isResolved ? 'paymentFailedResolved' : 'paymentFailedMeaning');
    const text = compact([payment.failureReason, meaning]).join('\n');
    return <Callout icon="alert-circle" tone="loss" title={t('paymentFailedTitle')} text={text} />;
  }
  if (!payment.isOverdue) return null;
  const text = t(payment.state === 'scheduled' ? 'paymentOverdueScheduled' : 'paymentOverdueProcessing');
  return <Callout icon="time" tone="waiting" title={t('paymentOverdue')} text={text} />;
}
