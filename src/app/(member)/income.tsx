import { IncomeScreen } from '@/screens/income';

export default function IncomeRoute() {
  return <IncomeScreen />;
}
