import i18next from 'i18next';
import { create } from 'zustand';
import { failureMessageKey, isPassing, type FailureCode } from '@/services/failure';

export interface Notice {
  kind: 'done' | 'failed';
  message: string;
  onRetry?: () => void;
}

/** The one toast on show. */
export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const withdrawNotice = (notice: Notice) =>
  useNoticeStore.setState((state) => (state.notice === notice ? { notice: null } : state));

/** Shows a toast, and gives the function that takes it back. */
export function announce(notice: Notice) {
  useNoticeStore.setState({ notice });
  return () => withdrawNotice(notice);
}

export const announceFailure = (code: FailureCode, onRetry: () => void) =>
  announce({
    kind: 'failed',
    message: i18next.t(failureMessageKey(code)),
    onRetry: isPassing(code) ? onRetry : undefined,
  });
