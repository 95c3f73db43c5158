import { RepertoireScreen } from '@/screens/repertoire';

export default function RepertoireRoute() {
  return <RepertoireScreen />;
}
