import { onlineManager, type QueryObserverResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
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
  const isInView = useIsFocused() && isOpen;
  const { error, dataUpdatedAt, isFetching } = query;
  // What is no longer the member's does not stay on show.
  const data = failureCodeOf(error) === 'not_found' ? undefined : query.data;
  const refresh = () => query.refetch({ cancelRefetch: false });

  const handleFocus = useEffectEvent(() => query.isStale && void refresh());
  useEffect(() => {
    if (isInView) handleFocus();
  }, [isInView]);

  const handleError = useEffectEvent((code: FailureCode) => announceFailure(code, () => void refresh()));
  useEffect(() => {
    const code = failureCodeOf(error);
    if (error && isOnline && isInView && !isFetching && isPassing(code)) return handleError(code);
  }, [error, isOnline, isInView, isFetching]);

  const failure = !isOnline ? 'offline' : error && !isFetching ? failureCodeOf(error) : null;
  const mayBeOutdated = failure !== null || (isFetching && !isRecent(dataUpdatedAt));
  return {
    data,
    failure,
    outdatedSince: data !== undefined && mayBeOutdated ? dataUpdatedAt : null,
    refresh,
  };
}
