import { onlineManager } from '@tanstack/react-query';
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
import { asAdmitted } from './admission';
import type { Bearer } from './auth';
import { inTime } from './deadline';
import { CallFailure, failureCodeOf } from './failure';
import { settings } from './handedIn';

// The one module that talks to the server.

/** A file's answer must start as soon as any other, but its bytes may take longer. */
const DOWNLOAD_TIMEOUT_MS = 300_000;

const jsonOf = (response: Response): Promise<unknown> => response.json().catch(() => undefined);

async function failureIn(response: Response) {
  const { data: refusal } = errorAnswerSchema.safeParse(await jsonOf(response));
  const isKnown = refusal && refusal.code in REFUSAL_STATUS;
  if (isKnown) return new CallFailure(refusal.code as RefusalCode, refusal.message);
  return new CallFailure(response.status === REFUSAL_STATUS.unauthenticated ? 'unauthenticated' : 'internal');
}

/** On a 401 the token is renewed once. If that does not help, the sign-in ends. */
async function request<C extends Call>(bearer: Bearer | null, call: C, input: Sent<C>, signal: AbortSignal) {
  if (!onlineManager.isOnline()) throw new CallFailure('offline');
  const { path, headers, ...init } = toRequest(call, input);
  try {
    for (let isRenewed = false; ; isRenewed = true) {
      if (bearer) headers.authorization = `Bearer ${await bearer.token(isRenewed)}`;
      const response = await fetch(settings().apiUrl + path, { ...init, headers, signal });
      if (response.ok) return response;
      const failure = await failureIn(response);
      if (isRenewed || failure.code !== 'unauthenticated') throw failure;
    }
  } catch (error) {
    if (['unauthenticated', 'not_a_member'].includes(failureCodeOf(error))) await bearer?.end();
    throw error;
  }
}

/** For calls outside a session: with a sign-in that is not yet admitted, or with none. */
export const sendAs = <C extends Call>(bearer: Bearer | null, call: C, input: Sent<C>) =>
  inTime(async (signal) => {
    const answer = call.output.safeParse(await jsonOf(await request(bearer, call, input, signal)));
    if (!answer.success) throw new CallFailure('internal');
    return answer.data as Answer<C>;
  });

export const send = <C extends Call>(call: C, input: Sent<C>) =>
  asAdmitted((bearer) => sendAs(bearer, call, input));

async function fileFrom<C extends FileCall>(bearer: Bearer, call: C, input: Sent<C>): Promise<FileAnswer> {
  const response = await inTime((signal) => request(bearer, call, input, signal));
  const fileName = response.headers.get(FILE_NAME_HEADER);
  const contentType = response.headers.get('content-type')?.split(';')[0];
  if (!fileName || !contentType) throw new CallFailure('internal');
  const bytes = new Uint8Array(await inTime(() => response.arrayBuffer(), DOWNLOAD_TIMEOUT_MS));
  return { fileName: decodeURIComponent(fileName), contentType, bytes };
}

export const download = <C extends FileCall>(call: C, input: Sent<C>) =>
  asAdmitted((bearer) => fileFrom(bearer, call, input));
