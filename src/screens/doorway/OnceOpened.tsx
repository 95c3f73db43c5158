import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useHasBeen } from '@/hooks/useHasBeen';
import { useHasHadTurn } from '@/hooks/useHasHadTurn';
import { WasSeen } from '@/hooks/useWasSeen';
import { useSessionStore } from '@/store/sessionStore';

/** Payments is the quickest to draw on a tap, so it can best afford to wait. */
const TAB_TURNS = ['reports', 'repertoire', 'payments'];

/** The screen in front mounts at once. The others follow in the background, from what is saved on the device. */
function OnceOpened({ name, children }: { name: string; children: ReactElement }) {
  const hasOpened = useHasBeen(useSessionStore((session) => session.phase === 'open'));
  const wasSeen = useHasBeen(useIsFocused());
  const isDue = useHasHadTurn(hasOpened && !wasSeen, TAB_TURNS.indexOf(name)) || (hasOpened && wasSeen);
  return <WasSeen value={useDeferredValue(wasSeen)}>{isDue && children}</WasSeen>;
}

/** A navigator's `screenLayout`. Navigators mount at once, to hold a link's place; screens wait for the session. */
export const mountOnceOpened = ({ route, children }: { route: { name: string }; children: ReactElement }) =>
  route.name === '(tabs)' ? children : <OnceOpened name={route.name}>{children}</OnceOpened>;
