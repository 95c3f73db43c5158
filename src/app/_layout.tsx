import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Providers } from '@/components/shell/Providers';
import { useTypefaces } from '@/hooks/useTypefaces';
import { Doorway } from '@/screens/doorway';
import { NotSetUpScreen } from '@/screens/not-set-up';
import { faultySettings } from '@/services/handedIn';
import { startUp } from '@/store/startUp';

export { BreakdownScreen as ErrorBoundary } from '@/screens/breakdown';

const OPEN_ROUTES = ['set-password'];

function GuardedStack() {
  useEffect(() => void startUp(), []);
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'none' }}
      screenLayout={({ route, children }) =>
        OPEN_ROUTES.includes(route.name) ? children : <Doorway>{children}</Doorway>
      }
    />
  );
}

export default function SongtallyLayout() {
  const isReady = useTypefaces();
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;
  return <Providers>{faultySettings().length > 0 ? <NotSetUpScreen /> : <GuardedStack />}</Providers>;
}
