import { onlineManager } from '@tanstack/react-query';
import { TimeoutError, withTimeout } from 'es-toolkit';
import {
  errorAnswerSchema,
  FILE_NAME_HEADER,
  toRequest,
  type Answer,
  type Call,
  type FileAnswer,
  type FileCall,
  type Sent,
} from '@domain/calls/call';
import { REFUSAL_STATUS, type RefusalCode } from '@domain/refusal';
import { idToken } from './auth';
import { CallFailure } from './failure';
import { settings } from './handedIn';

// The one module that talks to the server.

const CALL_TIMEOUT_MS = 15_000;
/** A file's answer must start as soon as any other, but its bytes may take longer. */
const DOWNLOAD_TIMEOUT_MS = 300_000;

/** Gives up on work that takes too long, and aborts it. */
async function inTime<Result>(work: (signal: AbortSignal) => Promise<Result>, ms = CALL_TIMEOUT_MS) {
  const abortion = new AbortController();
  try {
    return await withTimeout(() => work(abortion.signal), ms);
  } catch (error) {
    abortion.abort();
    if (error instanceof CallFailure) throw error;
    throw new CallFailure(error instanceof TimeoutError ? 'timeout' : 'unreachable');
  }
}

const jsonOf = (response: Response): Promise<unknown> => response.json().catch(() => undefined);

async function request<C extends Call>(call: C, input: Sent<C>, signal: AbortSignal) {
  if (!onlineManager.isOnline()) throw new CallFailure('offline');
  const { path, headers, ...init } = toRequest(call, input);
  const token = await idToken();
  if (token) headers.authorization = `Bearer ${token}`;
  const response = await fetch(settings().apiUrl + path, { ...init, headers, signal });
  if (response.ok) return response;

  const { data: refusal } = errorAnswerSchema.safeParse(await jsonOf(response));
  if (!refusal || !(refusal.code in REFUSAL_STATUS)) throw new CallFailure('internal');
  throw new CallFailure(refusal.code as RefusalCode, refusal.message);
}

export const send = <C extends Call>(call: C, input: Sent<C>) =>
  inTime(async (signal) => {
    const answer = call.output.safeParse(await jsonOf(await request(call, input, signal)));
    if (!answer.success) throw new CallFailure('internal');
    return answer.data as Answer<C>;
  });

export async function download<C extends FileCall>(call: C, input: Sent<C>): Promise<FileAnswer> {
  const response = await inTime((signal) => request(call, input, signal));
  const fileName = response.headers.get(FILE_NAME_HEADER);
  const contentType = response.headers.get('content-type')?.split(';')[0];
  if (!fileName || !contentType) throw new CallFailure('internal');
  const bytes = new Uint8Array(await inTime(() => response.arrayBuffer(), DOWNLOAD_TIMEOUT_MS));
  return { fileName: decodeURIComponent(fileName), contentType, bytes };
}
