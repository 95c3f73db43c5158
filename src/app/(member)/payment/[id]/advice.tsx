import { PaymentAdviceScreen } from '@/screens/payment-advice';

export default function PaymentAdviceRoute() {
  return <PaymentAdviceScreen />;
}
