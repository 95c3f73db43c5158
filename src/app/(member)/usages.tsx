import { UsagesScreen } from '@/screens/usages';

export default function UsagesRoute() {
  return <UsagesScreen />;
}
