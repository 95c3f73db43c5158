import { once } from 'es-toolkit';
import type { App } from 'firebase-admin/app';
import {
  errorAnswerSchema,
  toRequest,
  type Answer,
  type Call,
  type FileCall,
  type Sent,
} from '@domain/calls/call';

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
  ) {
    super(message);
  }
}

export function createOfficeClient({ officeUrl, signIn }: Deployment) {
  const operator = once(signIn);

  async function request<C extends Call>(call: C, input: Sent<C>) {
    const { path, headers, ...init } = toRequest(call, input);
    const authorization = `Bearer ${await (await operator()).getIdToken()}`;
    const response = await fetch(officeUrl() + path, { ...init, headers: { ...headers, authorization } });
    if (response.ok) return response;
    const { data } = errorAnswerSchema.safeParse(await response.json().catch(() => null));
    throw new OfficeError(
      data?.code ?? 'internal',
      data?.message ?? `The server answered ${response.status}.`,
    );
  }

  return {
    send: async <C extends Call>(call: C, input: Sent<C>) =>
      (await (await request(call, input)).json()) as Answer<C>,
    download: async <C extends FileCall>(call: C, input: Sent<C>) =>
      Buffer.from(await (await request(call, input)).arrayBuffer()),
  };
}

export type OfficeClient = ReturnType<typeof createOfficeClient>;
