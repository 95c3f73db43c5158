import { useState, type ReactElement } from 'react';
import { useSessionStore } from '@/store/sessionStore';

function OnceOpened({ children }: { children: ReactElement }) {
  const isOpen = useSessionStore((session) => session.phase === 'open');
  const [hasOpened, setOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setOpened(true);
  return hasOpened && children;
}

/** A navigator's `screenLayout`. Navigators mount at once, to hold a link's place; screens wait for the session. */
export const mountOnceOpened = ({ route, children }: { route: { name: string }; children: ReactElement }) =>
  route.name === '(tabs)' ? children : <OnceOpened>{children}</OnceOpened>;
