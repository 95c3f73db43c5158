import { toRequest, type Answer, type Call, type Sent } from '@domain/calls/call';
import { addMember } from '@domain/calls/office/members';
import { createOfficeClient } from '../../office/client';
import { API_URL } from '../local';
import { SAMPLE_PASSWORD } from '../logins';
import { localAuth, localDeployment, localIdToken } from './deployment';

export const localOffice = createOfficeClient(localDeployment);

/** Adds a member through the back office, gives them the sample password and signs them in. */
export async function addLocalMember(details: Sent<typeof addMember>) {
  const member = await localOffice.send(addMember, details);
  const password = SAMPLE_PASSWORD;
  await (await localAuth()).updateUser(member.id, { password });
  const token = await localIdToken({ email: member.email, password });

  function request<C extends Call>(call: C, input: Sent<C>) {
    const { path, headers, ...init } = toRequest(call, input);
    return fetch(API_URL + path, { ...init, headers: { ...headers, authorization: `Bearer ${token}` } });
  }
  async function send<C extends Call>(call: C, input: Sent<C>) {
    const response = await request(call, input);
    if (!response.ok)
      throw new Error(`${call.method} ${call.path}: ${response.status} ${await response.text()}`);
    return call.output.parse(await response.json()) as Answer<C>;
  }
  return { ...member, password, token, request, send };
}

export type LocalMember = Awaited<ReturnType<typeof addLocalMember>>;
