import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { device } from './handedIn';

const FRESH_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A retry would stretch the wait past the time limit, so the member decides on it.
      retry: false,
      // An answer from the device is never taken as fresh.
      staleTime: ({ state }) => (state.dataUpdateCount > 0 ? FRESH_MS : 0),
      refetchOnReconnect: 'always',
    },
  },
});

/** Has answers refreshed on reconnecting and on coming back to the app. */
export function keepAnswersFresh() {
  device().watchConnection((isConnected) => onlineManager.setOnline(isConnected));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
