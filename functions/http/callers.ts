import { FirebaseAuthError } from 'firebase-admin/auth';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { memberDocument, toMember, type Member } from '../members/member';

export interface MemberContext extends Backend {
  member: Member;
}

export interface OfficeContext extends Backend {
  operator: { id: string; email: string };
}

/** Any other failure is the service's, and must not sign the caller out. */
const BAD_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

async function verifyToken({ auth }: Backend, authorization = '') {
  const [, token = ''] = /^Bearer (\S+)$/i.exec(authorization) ?? [];
  try {
    return await auth.verifyIdToken(token, true);
  } catch (error) {
    const isBadToken = error instanceof FirebaseAuthError && BAD_TOKEN_CODES.has(error.code);
    throw isBadToken
      ? new Refusal('unauthenticated', 'Sign in, and send the ID token as a bearer token.')
      : error;
  }
}

export async function identifyMember(backend: Backend, authorization?: string): Promise<MemberContext> {
  const { uid, email } = await verifyToken(backend, authorization);
  const snapshot = await memberDocument(backend, uid).get();
  if (!snapshot.exists) throw new Refusal('not_a_member', 'This account is not a member of the society.');
  const member = toMember(snapshot);
  if (member.disabled) throw new Refusal('unauthenticated', 'This account is disabled.');
  // Firebase revokes tokens by the whole second, so one from the very second of a change would pass.
  if (email !== member.email) throw new Refusal('unauthenticated', "This account's address has changed.");
  return { ...backend, member };
}

export async function identifyOperator(backend: Backend, authorization?: string): Promise<OfficeContext> {
  const token = await verifyToken(backend, authorization);
  if (token.operator !== true) throw new Refusal('forbidden', 'This account is not a back-office operator.');
  return { ...backend, operator: { id: token.uid, email: token.email ?? token.uid } };
}
