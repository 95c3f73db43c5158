import { SetPasswordScreen } from '@/screens/set-password';

export default function SetPasswordRoute() {
  return <SetPasswordScreen />;
}
