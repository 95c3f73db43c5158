import { StatementScreen } from '@/screens/statement';

export default function StatementRoute() {
  return <StatementScreen />;
}
