export const PAYMENT_STATE_LOOKS = {
  scheduled: { labelKey: 'paymentScheduled', icon: 'calendar', tone: 'accent' },
  processing: { labelKey: 'paymentProcessing', icon: 'hourglass', tone: 'waiting' },
  paid: { labelKey: 'paymentPaid', icon: 'checkmark-circle', tone: 'gain' },
  failed: { labelKey: 'paymentFailed', icon: 'close-circle', tone: 'loss' },
} as const;
