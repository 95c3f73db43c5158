import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PdfPage } from '@/components/page/PdfPage';
import { useFile } from '@/hooks/useFile';
import { getPaymentPdf } from '@domain/calls/payments';

export function PaymentAdviceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PdfPage title={t('paymentAdvice')} file={useFile(getPaymentPdf, { id })} />;
}
