import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Received } from '@domain/calls/call';
import type { listMembers, MemberEntry } from '@domain/calls/office/members';
import { PAGE_SIZE } from '@domain/limits';
import type { OfficeContext } from '../http/callers';
import { readCursor, writeCursor } from '../http/cursor';
import { memberCollection, toMember, type Member } from './member';

/** A page starts after an address, which stays a valid place whoever joins meanwhile. */
const EDITION = 'members';

export const describeMember = (member: Member): MemberEntry => ({
  ...pick(member, ['id', 'email', 'role', 'partyId', 'ipiNumber', 'locale', 'disabled']),
  name: member.partyName,
});

export async function memberDirectory(context: OfficeContext, { cursor }: Received<typeof listMembers>) {
  const after = cursor ? readCursor(cursor, EDITION, z.string()) : '';
  const query = memberCollection(context).orderBy('email').startAfter(after);
  const { docs } = await query.limit(PAGE_SIZE + 1).get();
  const items = docs.slice(0, PAGE_SIZE).map(toMember).map(describeMember);
  return { items, nextCursor: docs.length > PAGE_SIZE ? writeCursor(EDITION, items.at(-1)?.email) : null };
}
