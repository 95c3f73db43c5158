import { ClaimsScreen } from '@/screens/claims';

export default function ClaimsRoute() {
  return <ClaimsScreen />;
}
