import { DashboardScreen } from '@/screens/dashboard';

export default function DashboardRoute() {
  return <DashboardScreen />;
}
