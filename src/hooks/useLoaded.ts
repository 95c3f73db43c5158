import { onlineManager, type QueryObserverResult } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { failureCodeOf, isPassing, type FailureCode } from '@/services/failure';
import { announceFailure } from '@/store/noticeStore';
import { useSessionStore } from '@/store/sessionStore';

/** What a screen knows of one call. Without `data` it is loading, offline or has failed. */
export interface Loaded<Data> {
  data: Data | undefined;
  failure: FailureCode | null;
  /** When the data was fetched, where it may be out of date. */
  outdatedSince: number | null;
  refresh: () => Promise<unknown>;
}

/** Data older than this is marked as such while it is being refreshed. */
const RECENT_MS = 5 * 60_000;

const subscribeToConnection = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useIsOnline = () => useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());

const isRecent = (fetchedAt: number) => Date.now() - fetchedAt < RECENT_MS;

/** Refreshes a query when its screen comes back into view, and announces its failures there. */
export function useLoaded<Data>(query: QueryObserverResult<Data>): Loaded<Data> {
  const isOnline = useIsOnline();
  const isOpen = useSessionStore((session) => session.phase === 'open');
  const navigation = useNavigation();
  const { error, dataUpdatedAt, isFetching, refetch } = query;
  // What is no longer the member's does not stay on show.
  const data = failureCodeOf(error) === 'not_found' ? undefined : query.data;
  const refresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);

  // Focus is listened to, not read, so that changing tabs draws neither of them again.
  const handleFocus = useEffectEvent(
    () => isOpen && navigation.isFocused() && query.isStale && void refresh(),
  );
  useEffect(() => {
    handleFocus();
    return navigation.addListener('focus', () => handleFocus());
  }, [isOpen, navigation]);

  useFocusEffect(
    useCallback(() => {
      const code = failureCodeOf(error);
      if (error && isOnline && isOpen && !isFetching && isPassing(code))
        return announceFailure(code, () => void refresh());
    }, [error, isOnline, isOpen, isFetching, refresh]),
  );

  const failure = !isOnline ? 'offline' : error && !isFetching ? failureCodeOf(error) : null;
  const mayBeOutdated = failure !== null || (isFetching && !isRecent(dataUpdatedAt));
  return {
    data,
    failure,
    outdatedSince: data !== undefined && mayBeOutdated ? dataUpdatedAt : null,
    refresh,
  };
}
