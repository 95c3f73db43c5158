import { today } from '../backend';
import type { MemberContext } from './callers';
import type { Route } from './route';

const BYTES_PER_JSON_CHARACTER = 4;

/**
 * Remembers a route's answers. Only for routes that read nothing but the member's ledger, repertoire and
 * today's date: those are in the key, and are read afresh for each request, so no answer can be stale.
 */
export const remembered = ({ call, handle }: Route<MemberContext>): Route<MemberContext> => ({
  call,
  handle(context, input) {
    const { id, ledgerId, repertoire } = context.member;
    const key = JSON.stringify([call.path, id, ledgerId, repertoire.revision, today(context), input]);
    return context.remember(key, async () => {
      const value = await handle(context, input);
      return { value, bytes: (key.length + JSON.stringify(value).length) * BYTES_PER_JSON_CHARACTER };
    });
  },
});
