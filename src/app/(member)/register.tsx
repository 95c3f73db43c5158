import { RegisterScreen } from '@/screens/register';

export default function RegisterRoute() {
  return <RegisterScreen />;
}
