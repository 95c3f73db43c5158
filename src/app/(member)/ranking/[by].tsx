import { RankingScreen } from '@/screens/ranking';

export default function RankingRoute() {
  return <RankingScreen />;
}
