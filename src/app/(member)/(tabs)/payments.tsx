import { PaymentsScreen } from '@/screens/payments';

export default function PaymentsRoute() {
  return <PaymentsScreen />;
}
