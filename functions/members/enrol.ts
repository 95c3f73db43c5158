import { omit } from 'es-toolkit';
import type { Answer, Received } from '@domain/calls/call';
import type { addMember } from '@domain/calls/office/members';
import { Refusal } from '@domain/refusal';
import type { OfficeContext } from '../http/callers';
import { queuePasswordMail } from '../mail/queue';
import { memberParty, partyDocument } from '../parties/party';
import { digestOf } from '../storage/digest';
import { stored } from '../storage/documents';
import { transact } from '../storage/transactions';
import { recordAudit } from '../upkeep/audit';
import { openAccount } from './accounts';
import { describeMember } from './directory';
import { holdIpi, requireFreeIpi } from './ipis';
import { invitationLetter } from './letters';
import { memberDocument, memberKnownAs, NO_RIGHTS_DATA, toMember, type Member } from './member';

type Application = Received<typeof addMember>;
type Enrolment = Answer<typeof addMember>;

function asRepeat(member: Member, { name, role, ipiNumber }: Application): Enrolment {
  const isSame =
    member.partyName === name && member.role === role && member.ipiNumber === (ipiNumber ?? null);
  if (isSame && !member.disabled) return { ...describeMember(member), outcome: 'unchanged' };
  const remedy = member.disabled
    ? 'but disabled. Use `member enable`'
    : 'with other details. Use `member update`';
  throw new Refusal('conflict', `${member.email} is already a member, ${remedy}.`);
}

export async function enrolMember(context: OfficeContext, input: Application): Promise<Enrolment> {
  const { email, name, role, locale, replaceAccount, ipiNumber = null } = input;
  const known = await memberKnownAs(context, email);
  if (known) return asRepeat(known, input);

  const id = await openAccount(context, input);
  const member: Member = {
    ...NO_RIGHTS_DATA,
    id,
    email,
    role,
    locale,
    ipiNumber,
    partyId: digestOf('party', id),
    displayName: name,
    partyName: name,
    disabled: false,
  };

  return transact(context, async (transaction) => {
    const rival = await transaction.get(memberDocument(context, id));
    if (rival.exists) return asRepeat(toMember(rival), input);
    if (ipiNumber) await requireFreeIpi(context, transaction, ipiNumber);

    transaction.create(memberDocument(context, id), stored(omit(member, ['id'])));
    transaction.create(partyDocument(context, member.partyId), stored(memberParty(member)));
    holdIpi(context, transaction, member, null);
    queuePasswordMail(context, transaction, { to: member, letter: invitationLetter });
    const details = { name, role, ipiNumber, ...(replaceAccount && { replaceAccount }) };
    recordAudit(context, transaction, { action: 'member add', member, details });
    return { ...describeMember(member), outcome: 'added' };
  });
}
