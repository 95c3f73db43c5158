import { once } from 'es-toolkit';
import type { App } from 'firebase-admin/app';
import type * as z from 'zod';
import {
  errorAnswerSchema,
  toRequest,
  type Answer,
  type Call,
  type FileCall,
  type Sent,
} from '@domain/calls/call';

const RETRIES = 3;
const PASSING_FAILURES = ['unreachable', 'internal', 'too_often'];

type PagedCall = Call<z.ZodType, z.ZodType<{ items: unknown[]; nextCursor: string | null }>>;

/** How to reach one deployment. An entry point hands it in. */
export interface Deployment {
  officeUrl: () => string;
  signIn: () => Promise<{ getIdToken: () => Promise<string> }>;
  /** The Admin SDK, which alone can make an operator. */
  adminApp: () => Promise<App>;
}

export class OfficeError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** More for a program to read, beside the code and message. */
    readonly details: object = {},
  ) {
    super(message);
  }
}

export type Send = <C extends Call>(call: C, input: Sent<C>) => Promise<Answer<C>>;

export function sendingThrough(send: Send) {
  /** For a call that is safe to repeat: rides out a dropped connection or a busy server. */
  async function sendPatiently<C extends Call>(call: C, input: Sent<C>) {
    const { default: retry } = await import('p-retry');
    return retry(() => send(call, input), {
      retries: RETRIES,
      shouldRetry: ({ error }) => error instanceof OfficeError && PASSING_FAILURES.includes(error.code),
    });
  }

  /** Follows a list to its end, or until it has `most` items. */
  async function list<C extends PagedCall>(call: C, input: Sent<C>, most = Infinity) {
    const items: unknown[] = [];
    let cursor: string | undefined;
    do {
      const page: Answer<PagedCall> = await sendPatiently<PagedCall>(call, { ...(input as object), cursor });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && items.length < most);
    return items.slice(0, most) as Answer<C>['items'];
  }

  return { send, sendPatiently, list };
}

export function createOfficeClient({ officeUrl, signIn }: Deployment) {
  const operator = once(signIn);

  function failAsUnreachable(): never {
    throw new OfficeError('unreachable', `No answer came from ${officeUrl()}.`);
  }

  async function request<C extends Call>(call: C, input: Sent<C>) {
    const { path, headers, ...init } = toRequest(call, input);
    const authorization = `Bearer ${await (await operator()).getIdToken()}`;
    const response = await fetch(officeUrl() + path, {
      ...init,
      headers: { ...headers, authorization },
    }).catch(failAsUnreachable);
    if (response.ok) return Buffer.from(await response.arrayBuffer().catch(failAsUnreachable));
    const { data } = errorAnswerSchema.safeParse(await response.json().catch(() => null));
    throw new OfficeError(
      data?.code ?? 'internal',
      data?.message ?? `The server answered ${response.status}.`,
    );
  }

  const send = async <C extends Call>(call: C, input: Sent<C>) =>
    JSON.parse((await request(call, input)).toString()) as Answer<C>;

  return {
    ...sendingThrough(send),
    download: <C extends FileCall>(call: C, input: Sent<C>) => request(call, input),
  };
}

export type OfficeClient = ReturnType<typeof createOfficeClient>;
