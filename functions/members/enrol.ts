import type { Received } from '@domain/calls/call';
import type { addMember } from '@domain/calls/office/members';
import type { OfficeContext } from '../http/callers';
import { memberParty, partyDocument } from '../parties/party';
import { digestOf } from '../storage/digest';
import { stored } from '../storage/documents';
import { recordAudit } from '../upkeep/audit';
import { memberDocument, NO_RIGHTS_DATA, type Member } from './member';

export async function enrolMember(context: OfficeContext, input: Received<typeof addMember>) {
  const { email, name, role, locale, ipiNumber = null } = input;
  const { uid } = await context.auth.createUser({ email });
  const partyId = digestOf('party', uid);
  const record = {
    email,
    role,
    locale,
    ipiNumber,
    partyId,
    displayName: name,
    partyName: name,
    disabled: false,
  };
  const member: Member = { ...record, ...NO_RIGHTS_DATA, id: uid };

  const batch = context.db.batch();
  batch.create(memberDocument(context, uid), stored({ ...record, ...NO_RIGHTS_DATA }));
  batch.create(partyDocument(context, partyId), stored(memberParty(member)));
  recordAudit(context, batch, { action: 'member add', member, details: { name, role } });
  await batch.commit();
  return { id: uid, email, name, role, partyId, ipiNumber, disabled: false };
}
