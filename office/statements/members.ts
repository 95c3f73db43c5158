import { once } from 'es-toolkit';
import { memberKeySchema } from '@domain/calls/fields';
import type { WorkIdentity } from '@domain/calls/office/catalogue';
import type { MemberEntry } from '@domain/calls/office/members';
import { Refusal } from '@domain/refusal';
import { Unreadable } from '../reading/field';
import type { StatementTable } from './layout';

/** What a file's lines are matched against. */
export interface Society {
  members: () => Promise<MemberEntry[]>;
  worksOf: (members: string[]) => Promise<WorkIdentity[][]>;
}

const NO_MEMBER = new Unreadable('not the e-mail address or IPI of a member');
const SOMEONE_ELSE = new Unreadable(
  'not the member that --member names. Leave --member out to publish a distribution',
);

/**
 * Says whose line each row is. With `--member`, a `member` column may hold
 * that member's name, but never someone else, whose money it would be.
 */
export async function memberFinder(society: Society, table: StatementTable, named?: string) {
  if (!named && !table.has('member')) {
    throw new Refusal('invalid', 'Name the member with --member, or give the file a "member" column.');
  }
  const directory = once(async () => {
    const members = await society.members();
    return new Map(members.flatMap(({ email, ipiNumber }) => [email, ipiNumber].map((key) => [key, email])));
  });
  const { cells, values, codeAt } = table.columns.member;
  const namesOnlyOne = new Set(cells.filter(Boolean)).size <= 1;

  async function identify(value: unknown) {
    const key = memberKeySchema.safeParse(value).data;
    if (!named) return (key && (await directory()).get(key)) ?? NO_MEMBER;
    if (!key) return namesOnlyOne ? named : SOMEONE_ELSE;
    return key === named || (await directory()).get(key) === (await directory()).get(named)
      ? named
      : SOMEONE_ELSE;
  }
  const members = await Promise.all(values.map(identify));
  return { members, memberAt: (row: number) => members[codeAt(row)]! };
}
