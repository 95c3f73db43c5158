import type { ShareRole } from '@domain/shares';
import type { Services } from '../backend';
import type { Member } from '../members/member';

export interface PartyRecord {
  name: string;
  type: ShareRole;
  ipiNumber: string | null;
  /** Null for a non-member. */
  memberId: string | null;
}

export const partyDocument = ({ db }: Services, partyId: string) => db.collection('parties').doc(partyId);

/** The party that stands for a member. It is written again whenever the back office changes the member. */
export const memberParty = ({ id, partyName, role, ipiNumber }: Member): PartyRecord => ({
  name: partyName,
  type: role,
  ipiNumber,
  memberId: id,
});
