import { error as logError } from 'firebase-functions/logger';
import type { Call } from '@domain/calls/call';
import { Refusal, REFUSAL_STATUS } from '@domain/refusal';

const ISSUES_NAMED = 5;

/** A call's input as its handler takes it, or a refusal that names the faulty fields. */
export function checkedInput(call: Call, fields: unknown) {
  const { data, error } = call.input.safeParse(fields);
  if (!error) return data as never;
  const causes = error.issues
    .slice(0, ISSUES_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', causes.join('; '));
}

/** What a caller is told. Anything but a refusal goes to the log instead. */
export function failureAnswer(thrown: unknown) {
  if (thrown instanceof Refusal)
    return { status: REFUSAL_STATUS[thrown.code], error: { code: thrown.code, message: thrown.message } };
  logError(thrown);
  return { status: 500, error: { code: 'internal', message: 'The server failed. Try again.' } };
}
