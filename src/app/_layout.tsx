import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Providers } from '@/components/shell/Providers';
import { useTypefaces } from '@/hooks/useTypefaces';
import { NotSetUpScreen } from '@/screens/not-set-up';
import { faultySettings } from '@/services/handedIn';
import { watchConnection } from '@/services/queries';
import { useSessionStore, watchSession } from '@/store/sessionStore';

function GuardedStack() {
  const phase = useSessionStore((session) => session.phase);
  useEffect(() => watchSession(), []);
  useEffect(() => watchConnection(), []);
  if (phase === 'starting') return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={phase === 'open'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={phase !== 'open'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const isReady = useTypefaces();
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;
  return <Providers>{faultySettings().length > 0 ? <NotSetUpScreen /> : <GuardedStack />}</Providers>;
}
