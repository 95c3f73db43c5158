import { uniq } from 'es-toolkit';
import type { Backend } from '../backend';
import { queueMail, type Letter } from '../mail/queue';
import { readMember } from '../members/member';
import type { Alongside } from '../songs/change';

/** The write that mails a letter to each of these members. */
export async function mailTo<Facts>(
  backend: Backend,
  memberIds: readonly string[],
  letter: Letter<Facts>,
  facts: Facts,
): Promise<Alongside> {
  const members = await Promise.all(uniq(memberIds).map((id) => readMember(backend, id)));
  return (writer) => {
    for (const to of members) queueMail(backend, writer, { to, letter, facts });
  };
}
