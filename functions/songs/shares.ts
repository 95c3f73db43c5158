import { Refusal } from '@domain/refusal';
import { SHARE_PROBLEMS, type ShareClaim, type ShareProblem } from '@domain/shares';
import type { ShareRecord } from './song';

/** The shares, or a refusal that names the song and each rule that they break. */
export function checkedShares(
  title: string,
  shares: ShareRecord[],
  problemsOf: (claims: ShareClaim[]) => ShareProblem[],
) {
  const causes = problemsOf(shares.map((share) => ({ ...share, partyKey: share.partyId }))).map(
    ({ code, role }) => SHARE_PROBLEMS[code] + (role ? ` (${role})` : ''),
  );
  if (causes.length > 0) throw new Refusal('invalid', `"${title}": ${causes.join('. ')}.`);
  return shares;
}
