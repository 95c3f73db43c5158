import { useState } from 'react';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSessionStore } from '@/store/sessionStore';
import { BiometricGate } from './BiometricGate';
import { ForgottenPassword } from './ForgottenPassword';
import { NotAMember } from './NotAMember';
import { PasswordForm } from './PasswordForm';

/** Every way in: the gate while it is locked, otherwise the password. */
export function SignInScreen() {
  const isLocked = useSessionStore((session) => session.phase === 'locked');
  const [email, setEmail] = useState(useSessionStore((session) => session.account?.email ?? ''));
  const [step, setStep] = useState<'gate' | 'password' | 'forgotten' | 'notAMember'>('gate');
  const handlePassword = () => setStep('password');
  const goWithEmailTo = (next: typeof step) => (typed: string) => {
    setEmail(typed);
    setStep(next);
  };
  useAndroidBack(step === 'forgotten' || step === 'notAMember', handlePassword);

  if (step === 'gate' && isLocked) return <BiometricGate onPassword={handlePassword} />;
  if (step === 'forgotten') return <ForgottenPassword email={email} onBack={goWithEmailTo('password')} />;
  if (step === 'notAMember') return <NotAMember email={email} onBack={handlePassword} />;
  return (
    <PasswordForm
      email={email}

      onForgotten={goWithEmailTo('forgotten')}
      onNotAMember={goWithEmailTo('notAMember')}
      onBiometrics={isLocked ? () => setStep('gate') : undefined}
    />
  );
}
