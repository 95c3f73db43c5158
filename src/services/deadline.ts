import { TimeoutError, withTimeout } from 'es-toolkit';
import { CallFailure } from './failure';

const CALL_TIMEOUT_MS = 15_000;

/** Gives up on work that takes too long, and aborts it. */
export async function inTime<Result>(work: (signal: AbortSignal) => Promise<Result>, ms = CALL_TIMEOUT_MS) {
  const abortion = new AbortController();
  try {
    return await withTimeout(() => work(abortion.signal), ms);
  } catch (error) {
    abortion.abort();
    if (error instanceof CallFailure) throw error;
    throw new CallFailure(error instanceof TimeoutError ? 'timeout' : 'unreachable');
  }
}
