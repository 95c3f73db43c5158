import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { WasSeen } from '@/hooks/useWasSeen';
import { useSessionStore } from '@/store/sessionStore';

function useHasBeen(isNow: boolean) {
  const [hasBeen, setHasBeen] = useState(isNow);
  if (isNow && !hasBeen) setHasBeen(true);
  return hasBeen;
}

/** The screen in front mounts at once. The others follow in the background, from what is saved on the device. */
function OnceOpened({ children }: { children: ReactElement }) {
  const hasOpened = useHasBeen(useSessionStore((session) => session.phase === 'open'));
  const wasSeen = useHasBeen(useIsFocused());
  const isDue = useDeferredValue(hasOpened, false) || (hasOpened && wasSeen);
  return <WasSeen value={useDeferredValue(wasSeen)}>{isDue && children}</WasSeen>;
}

/** A navigator's `screenLayout`. Navigators mount at once, to hold a link's place; screens wait for the session. */
export const mountOnceOpened = ({ route, children }: { route: { name: string }; children: ReactElement }) =>
  route.name === '(tabs)' ? children : <OnceOpened>{children}</OnceOpened>;
