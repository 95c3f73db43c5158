import { once } from 'es-toolkit';
import { memberKeySchema } from '@domain/calls/fields';
import { listMembers } from '@domain/calls/office/members';
import { Refusal } from '@domain/refusal';
import type { OfficeClient } from '../client';
import { Unreadable } from '../reading/field';
import type { StatementTable } from './layout';

const NO_MEMBER = new Unreadable('not the e-mail address or IPI of a member');
const SOMEONE_ELSE = new Unreadable(
  'not the member that --member names. Leave --member out to publish a distribution',
);

/**
 * Gives the e-mail address of the member whose line a row is. With `--member`, a `member` column may hold
 * that member's name, but never someone else, whose money it would be.
 */
export async function memberFinder(
  office: Pick<OfficeClient, 'list'>,
  table: StatementTable,
  named?: string,
) {
  if (!named && !table.has('member')) {
    throw new Refusal('invalid', 'Name the member with --member, or give the file a "member" column.');
  }
  const directory = once(async () => {
    const members = await office.list(listMembers, {});
    return new Map(members.flatMap(({ email, ipiNumber }) => [email, ipiNumber].map((key) => [key, email])));
  });
  const { cells, codeAt } = table.columns.member;
  const namesOnlyOne = new Set(cells.filter(Boolean)).size <= 1;

  async function identify(text: string) {
    const key = memberKeySchema.safeParse(text).data;
    if (!named) return (key && (await directory()).get(key)) ?? NO_MEMBER;
    if (!key) return namesOnlyOne ? named : SOMEONE_ELSE;
    return key === named || (await directory()).get(key) === (await directory()).get(named)
      ? named
      : SOMEONE_ELSE;
  }
  const members = await Promise.all(cells.map(String).map(identify));
  return { members, memberAt: (row: number) => members[codeAt(row)]! };
}
