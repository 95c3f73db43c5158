import { CallFailure } from './failure';

// A call that ends behind a locked gate waits there, so that no toast, Retry or share sheet appears over it.

let verdict: Promise<boolean> | null = null;

/** Holds every answer until the gate has opened, or fails them all where it stays shut. */
export async function holdAnswers(hasOpened: Promise<boolean>) {
  verdict = hasOpened;
  await hasOpened;
  verdict = null;
}

export async function awaitRelease() {
  if (verdict && !(await verdict)) throw new CallFailure('unauthenticated');
}
