import DataLoader from 'dataloader';
import { flatMapAsync, limitAsync, memoize } from 'es-toolkit';
import type { Call } from '@domain/calls/call';
import { callName, CALLS_PER_BATCH, sendBatch } from '@domain/calls/office/batch';
import { jsonBytes } from '@domain/jsonBytes';
import { intoRequests } from './batches';
import { OfficeError, sendingThrough, type OfficeClient, type Send } from './client';
import { workThrough } from './progress';

const BATCHES_AT_ONCE = 6;

/** Each input's answer, or its error. */
async function sendTogether(office: OfficeClient, call: Call, inputs: unknown[]) {
  const { outcomes } = await office.send(sendBatch, { call: callName(call), inputs });
  const results = outcomes.map(async ({ answer, error }, index) => {
    if (error) return new OfficeError(error.code, error.message);
    return answer ?? (await office.send(call, inputs[index]).catch((own: unknown) => own));
  });
  return Promise.all(results);
}

/** A client whose calls of the same tick share requests. */
function inBatches(office: OfficeClient): OfficeClient {
  const sendInTurn = limitAsync(sendTogether, BATCHES_AT_ONCE);
  const loaderOf = memoize(
    (call: Call) =>
      new DataLoader(
        (inputs) =>
          flatMapAsync(intoRequests(inputs, CALLS_PER_BATCH, jsonBytes), (some) =>
            sendInTurn(office, call, some),
          ),
        { cache: false, maxBatchSize: CALLS_PER_BATCH },
      ),
  );
  return { ...office, ...sendingThrough(((call, input) => loaderOf(call).load(input)) as Send) };
}

/** Works through many members at once. Calls that `work` makes through the client it is given travel in batches. */
export function workThroughMembers<Item, Result>(
  office: OfficeClient,
  label: string,
  items: readonly Item[],
  work: (item: Item, batching: OfficeClient) => Promise<Result>,
) {
  const batching = items.length > 1 ? inBatches(office) : office;
  return workThrough(label, items, (item) => work(item, batching), CALLS_PER_BATCH * BATCHES_AT_ONCE);
}
