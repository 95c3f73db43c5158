import { callName, CALLS_PER_BATCH, sendBatch } from '@domain/calls/office/batch';
import { jsonBytes } from '@domain/jsonBytes';
import { LIMITS } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { checkedInput, failureAnswer } from './failures';
import { route, type Route } from './route';

/** One statement with parts sent ahead can take a good share of the function's memory. */
const hasPartsAhead = ({ partIds = [] }: { partIds?: string[] }) => partIds.length > 0;

const fitsBatch = (answer: unknown) => jsonBytes(answer) <= LIMITS.answerBytes / CALLS_PER_BATCH;

/** Runs one of these routes on several inputs at once, so that they share a token check and their round trips. */
export const batchRoute = <Context>(routes: readonly Route<Context>[]) =>
  route(sendBatch, async (context: Context, { call, inputs }) => {
    const names = routes.map((each) => callName(each.call));
    const named = routes[names.indexOf(call)];
    if (!named) throw new Refusal('invalid', `call: must be one of ${names.join(', ')}`);

    const outcomes = inputs.map(async (fields) => {
      try {
        const input = checkedInput(named.call, fields);
        if (hasPartsAhead(input)) return {};
        const answer = await named.handle(context, input);
        return fitsBatch(answer) ? { answer } : {};
      } catch (thrown) {
        return { error: failureAnswer(thrown).error };
      }
    });
    return { outcomes: await Promise.all(outcomes) };
  });
