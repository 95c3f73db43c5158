import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { failureCodeOf, type FailureCode } from '@/services/failure';
import { queryClient } from '@/services/queries';
import { announce, announceFailure } from '@/store/noticeStore';

interface SubmitOptions<Result> {
  onDone?: (result: Result) => void;
  /** Words for failures that this action can explain better than the general ones. */
  messages?: Partial<Record<FailureCode, string>>;
  /** Set for work that changes nothing on the server. */
  isReadOnly?: boolean;
}

/** Runs what a button starts: once at a time, never queued for later, and with a toast where it fails. */
export function useSubmit<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
  { onDone, messages = {}, isReadOnly = false }: SubmitOptions<Result> = {},
) {
  const [isPending, setPending] = useState(false);
  // State alone would let two taps in one frame through.
  const isRunning = useRef(false);

  async function run(args: Args) {
    isRunning.current = true;
    setPending(true);
    try {
      const result = await work(...args);
      if (!isReadOnly) {
        void notificationAsync(NotificationFeedbackType.Success);
        // Awaited, so that the screen that follows never shows what was there before the change.
        await queryClient.invalidateQueries();
      }
      onDone?.(result);
    } catch (error) {
      const code = failureCodeOf(error);
      const message = messages[code];
      if (message) announce({ kind: 'failed', message });
      else announceFailure(code, () => submit(...args));
      if (code === 'conflict') void queryClient.invalidateQueries();
    } finally {
      isRunning.current = false;
      setPending(false);
    }
  }
  function submit(...args: Args) {
    if (!isRunning.current) void run(args);
  }
  return { submit, isPending };
}
