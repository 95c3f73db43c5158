import { isEqual, sortBy } from 'es-toolkit';
import type { Party } from '@domain/calls/parties';
import {
  equalShares,
  groupTotal,
  readShare,
  registrationShareProblems,
  SHARE_ROLES,
  WHOLE_SHARE,
  type ShareRole,
} from '@domain/shares';
import { foldText } from '@domain/text';
import type { DraftParty, DraftShare } from './songDraft';

/** Puts hundredths as the member would type them. */
export type ShareWriter = (hundredths: number) => string;

export const toDraftParty = ({ id, name, ipiNumber, isMember }: Party): DraftParty => ({
  partyId: isMember ? id : null,
  name,
  ipiNumber,
});

/** Equal for two entries of one party. */
export const partyKeyOf = ({ partyId, ipiNumber, name }: DraftParty) =>
  ipiNumber ?? partyId ?? foldText(name);

export const toClaim = (share: DraftShare) => ({
  role: share.role,
  hundredths: readShare(share.percent) ?? 0,
  partyKey: partyKeyOf(share),
});

export const draftShareProblems = (shares: readonly DraftShare[]) =>
  registrationShareProblems(shares.map(toClaim));

export const sharesInRole = (shares: readonly DraftShare[], role: ShareRole) =>
  shares.filter((share) => share.role === role);

export const hasParty = (shares: readonly DraftShare[], party: DraftParty) =>
  shares.some((share) => partyKeyOf(share) === partyKeyOf(party));

export function splitEqually(shares: readonly DraftShare[], role: ShareRole, write: ShareWriter) {
  const group = sharesInRole(shares, role);
  const percents = equalShares(group.length).map(write);
  return shares.map((share) => ({ ...share, percent: percents[group.indexOf(share)] ?? share.percent }));
}

/** A group that was split equally stays so as parties come and go. Any other split is the member's own. */
function keepingEqual(
  before: readonly DraftShare[],
  after: DraftShare[],
  role: ShareRole,
  write: ShareWriter,
) {
  const held = sharesInRole(before, role).map(({ percent }) => readShare(percent));
  return isEqual(held, equalShares(held.length)) ? splitEqually(after, role, write) : after;
}

/** The new party takes what is left of the group. */
export function withParty(
  shares: readonly DraftShare[],
  party: DraftParty,
  role: ShareRole,
  write: ShareWriter,
) {
  const left = WHOLE_SHARE - groupTotal(sharesInRole(shares, role).map(toClaim));
  const added = [...shares, { ...party, role, percent: left > 0 ? write(left) : '' }];
  return keepingEqual(shares, sortBy(added, [(share) => SHARE_ROLES.indexOf(share.role)]), role, write);
}

export const withoutShare = (shares: readonly DraftShare[], gone: DraftShare, write: ShareWriter) =>
  keepingEqual(
    shares,
    shares.filter((share) => share !== gone),
    gone.role,
    write,
  );
