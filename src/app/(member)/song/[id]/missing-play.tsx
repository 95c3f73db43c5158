import { MissingPlayScreen } from '@/screens/missing-play';

export default function MissingPlayRoute() {
  return <MissingPlayScreen />;
}
