import type { Answer, Call, Received } from '@domain/calls/call';

export interface Route<Context> {
  call: Call;
  handle: (context: Context, input: never) => unknown;
}

/** Pairs a call with its handler, which gets checked input and must give the call's answer. */
export const route = <C extends Call, Context>(
  call: C,
  handle: (context: Context, input: Received<C>) => Answer<C> | Promise<Answer<C>>,
): Route<Context> => ({ call, handle });
