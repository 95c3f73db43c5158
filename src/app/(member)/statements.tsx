import { StatementsScreen } from '@/screens/statements';

export default function StatementsRoute() {
  return <StatementsScreen />;
}
