import { SongScreen } from '@/screens/song';

export default function SongRoute() {
  return <SongScreen />;
}
