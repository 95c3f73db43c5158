import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listMembers, MemberEntry } from '@domain/calls/office/members';
import type { OfficeContext } from '../http/callers';
import { pageOfQuery } from '../http/queryPage';
import { memberCollection, toMember, type Member } from './member';

export const describeMember = (member: Member): MemberEntry => ({
  ...pick(member, ['id', 'email', 'role', 'partyId', 'ipiNumber', 'locale', 'disabled']),
  name: member.partyName,
});

export async function memberDirectory(context: OfficeContext, { cursor }: Received<typeof listMembers>) {
  const { docs, nextCursor } = await pageOfQuery(memberCollection(context), { by: 'email', cursor });
  return { items: docs.map(toMember).map(describeMember), nextCursor };
}
