import { ReportsScreen } from '@/screens/reports';

export default function ReportsRoute() {
  return <ReportsScreen />;
}
