import { bearerOf, watchSignedInId, type Bearer } from './auth';
import { CallFailure } from './failure';

/** The member whose screens and saved answers are open. */
let admittedId: string | null = null;
let gate = Promise.resolve();

export function admit(accountId: string | null) {
  admittedId = accountId;
}

/** A call that ends behind a locked gate waits there, so that no toast, Retry or share sheet appears over it. */
export function holdAnswersUntil(released: Promise<void>) {
  gate = released;
}

/** Makes a call in the admitted member's name. Its outcome reaches nobody but them. */
export async function asAdmitted<Result>(call: (bearer: Bearer) => Promise<Result>) {
  const askerId = admittedId;
  return call(bearerOf(askerId)).finally(async () => {
    await gate;
    if (admittedId !== askerId) throw new CallFailure('unauthenticated');
  });
}

/** Tells when Firebase no longer holds the admitted member's sign-in. */
export const watchAdmission = (onLost: () => void) =>
  watchSignedInId((accountId) => {
    if (admittedId !== null && accountId !== admittedId) onLost();
  });
