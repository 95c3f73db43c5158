import type { Services } from '../backend';
import { queueMail, type Letter } from '../mail/queue';
import { readMember } from '../members/member';
import type { Alongside } from '../songs/change';

/** The write that mails a letter to each of these members. */
export async function mailTo<Facts>(
  services: Services,
  memberIds: readonly string[],
  letter: Letter<Facts>,
  facts: Facts,
): Promise<Alongside> {
  const members = await Promise.all([...new Set(memberIds)].map((id) => readMember(services, id)));
  return (writer) => {
    for (const to of members.filter(({ disabled }) => !disabled))
      queueMail(services, writer, { to, letter, facts });
  };
}
