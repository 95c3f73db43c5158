import { NoSuchPageScreen } from '@/screens/no-such-page';

export default function NoSuchPageRoute() {
  return <NoSuchPageScreen />;
}
