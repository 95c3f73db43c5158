import { today } from '../backend';
import type { MemberContext } from './callers';
import type { Route } from './route';

const BYTES_PER_JSON_CHARACTER = 4;

/**
 * Remembers an answer. Only for work that reads nothing but the member's ledger, repertoire and today's
 * date: those are in the key, and are read afresh for each request, so no answer can be stale.
 */
export function rememberAnswer<Value>(
  context: MemberContext,
  question: unknown,
  work: () => Value | Promise<Value>,
) {
  const { id, ledgerId, repertoire } = context.member;
  const key = JSON.stringify([id, ledgerId, repertoire.revision, today(context), question]);
  return context.remember(key, async () => {
    const value = await work();
    return { value, bytes: (key.length + JSON.stringify(value).length) * BYTES_PER_JSON_CHARACTER };
  });
}

export const remembered = ({ call, handle }: Route<MemberContext>): Route<MemberContext> => ({
  call,
  handle: (context, input) => rememberAnswer(context, [call.path, input], () => handle(context, input)),
});
