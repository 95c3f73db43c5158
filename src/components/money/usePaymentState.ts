import { useTranslation } from 'react-i18next';
import type { Payment } from '@domain/calls/payments';

const LOOKS = {
  scheduled: { key: 'paymentScheduled', icon: 'calendar', tone: 'accent' },
  processing: { key: 'paymentProcessing', icon: 'hourglass', tone: 'waiting' },
  paid: { key: 'paymentPaid', icon: 'checkmark-circle', tone: 'gain' },
  failed: { key: 'paymentFailed', icon: 'close-circle', tone: 'loss' },
} as const;

/** A payment's state as a word, an icon and a colour. */
export function usePaymentState({ state }: Payment) {
  const { t } = useTranslation();
  const { key, icon, tone } = LOOKS[state];
  return { label: t(key), icon, tone };
}
