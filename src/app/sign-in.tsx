import { SignInScreen } from '@/screens/sign-in';

export default function SignInRoute() {
  return <SignInScreen />;
}
