import { isUndefined, omitBy, pickBy } from 'es-toolkit';
import type { Answer, Received } from '@domain/calls/call';
import type { updateMember } from '@domain/calls/office/members';
import { Refusal } from '@domain/refusal';
import type { OfficeContext } from '../http/callers';
import { queuePasswordMail, readdressMail } from '../mail/queue';
import { memberParty, partyDocument } from '../parties/party';
import { stored } from '../storage/documents';
import { transact } from '../storage/transactions';
import { recordAudit } from '../upkeep/audit';
import { accountUnder, moveAccount, setAccountDisabled } from './accounts';
import { describeMember } from './directory';
import { holdIpi, requireFreeIpi } from './ipis';
import { newAddressLetter } from './letters';
import {
  findMember,
  memberDocument,
  memberKnownAs,
  toMember,
  type Member,
  type NO_RIGHTS_DATA,
} from './member';

type Revision = Received<typeof updateMember>;
type Changes = Partial<Omit<Member, 'id' | 'partyId' | keyof typeof NO_RIGHTS_DATA>>;

function changesTo(member: Member, { email, name, role, ipiNumber, locale, disabled }: Revision): Changes {
  // A display name that the member chose is theirs to keep.
  const displayName = member.displayName === member.partyName ? name : undefined;
  const given = omitBy(
    { email, partyName: name, displayName, role, ipiNumber, locale, disabled },
    isUndefined,
  );
  return pickBy(given, (value, field) => value !== member[field]);
}

function actionOf({ disabled }: Changes) {
  if (disabled === undefined) return 'member update';
  return disabled ? 'member disable' : 'member enable';
}

/** True also where only the account's address differs, as after an update that stopped half-way. */
async function isMoving(context: OfficeContext, member: Member, email: string) {
  if (email === member.email) return (await accountUnder(context, email))?.uid !== member.id;
  if (await memberKnownAs(context, email)) throw new Refusal('conflict', `${email} is already a member.`);
  return true;
}

export async function reviseMember(context: OfficeContext, input: Revision) {
  const { email, disabled, replaceAccount } = input;
  const { id } = await findMember(context, input.member);
  // A transaction that runs again finds the account moved, and must still queue its mail.
  let hasMoved = false;

  return transact<Answer<typeof updateMember>>(context, async (transaction) => {
    const before = toMember(await transaction.get(memberDocument(context, id)));
    const changes = changesTo(before, input);
    const member = { ...before, ...changes };
    if (changes.ipiNumber) await requireFreeIpi(context, transaction, changes.ipiNumber);

    // The account changes after every check and before the record. Both steps can safely be repeated.
    if (email && (hasMoved || (await isMoving(context, before, email)))) {
      changes.email = email;
      await moveAccount(context, id, { email, replaceAccount });
      hasMoved = true;
      await readdressMail(context, transaction, { from: before.email, to: email });
      queuePasswordMail(context, transaction, { to: member, letter: newAddressLetter });
    }
    if (disabled !== undefined) await setAccountDisabled(context, id, disabled);
    if (Object.keys(changes).length === 0) return { ...describeMember(member), outcome: 'unchanged' };

    transaction.update(memberDocument(context, id), changes);
    transaction.set(partyDocument(context, member.partyId), stored(memberParty(member)));
    holdIpi(context, transaction, member, before.ipiNumber);
    const was = pickBy(before, (_, field) => field in changes) as Changes;
    const details = { ...changes, was, ...(replaceAccount && { replaceAccount }) };
    recordAudit(context, transaction, { action: actionOf(changes), member, details });
    return { ...describeMember(member), outcome: 'updated' };
  });
}
