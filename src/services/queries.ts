import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

const FRESH_MS = 10_000;

/** A retry would stretch the wait past the time limit, so the member decides on it. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, staleTime: FRESH_MS, refetchOnReconnect: 'always' } },
});

/** Has answers refreshed on reconnecting and on coming back to the app. Gives the function that stops it. */
export function watchConnection() {
  // Without this, iOS polls an outside address to see whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
