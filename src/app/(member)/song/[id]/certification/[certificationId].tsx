import { CertificationScreen } from '@/screens/certification';

export default function CertificationRoute() {
  return <CertificationScreen />;
}
