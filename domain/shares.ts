import { range, sumBy, uniqBy } from 'es-toolkit';
import { LIMITS } from './limits';

export const SHARE_ROLES = ['author', 'composer', 'publisher'] as const;
export type ShareRole = (typeof SHARE_ROLES)[number];

/** Shares are counted in integer hundredths of a percent. */
export const WHOLE_SHARE = 10_000;
/** How far an imported role group may be from 100%, as in CWR. */
const IMPORT_TOLERANCE = 6;

export interface ShareClaim {
  role: ShareRole;
  hundredths: number;
  /** Equal for two claims of one party. */
  partyKey: string;
}

export const SHARE_PROBLEMS = {
  authorMissing: 'At least one author is required',
  tooManyParties: `A song can have at most ${LIMITS.partiesPerSong} parties`,
  shareOutOfRange: 'Each share must be more than 0% and at most 100%',
  partyRepeated: 'A party may appear only once per role',
  totalWrong: 'Shares must total 100%',
} as const;

export interface ShareProblem {
  code: keyof typeof SHARE_PROBLEMS;
  role?: ShareRole;
}

export const toHundredths = (percent: number) => Math.round(percent * 100);

export const toPercent = (hundredths: number) => hundredths / 100;

/** Reads `33.33`, `33,33` or `33.33 %` as hundredths; null if it is no percentage with at most two decimals. */
export function readShare(text: string): number | null {
  const [, percent] = /^(\d+[.,]?|\d*[.,]\d{1,2}0*)\s*%?$/.exec(text.trim()) ?? [];
  return percent ? toHundredths(Number(percent.replace(',', '.'))) : null;
}

/** Shares that total exactly 100%. The first parties get the odd hundredths. */
export const equalShares = (parties: number) =>
  range(parties).map((index) => Math.floor(WHOLE_SHARE / parties) + Number(index < WHOLE_SHARE % parties));

export const isShareInRange = (hundredths: number) => hundredths > 0 && hundredths <= WHOLE_SHARE;

export const groupTotal = (group: readonly { hundredths: number }[]) =>
  sumBy(group, (share) => share.hundredths);

function groupProblem(group: ShareClaim[], tolerance: number): ShareProblem['code'] | null {
  if (group.length === 0) return null;
  if (!group.every(({ hundredths }) => isShareInRange(hundredths))) return 'shareOutOfRange';
  if (uniqBy(group, (share) => share.partyKey).length < group.length) return 'partyRepeated';
  return Math.abs(groupTotal(group) - WHOLE_SHARE) > tolerance ? 'totalWrong' : null;
}

function commonProblems(shares: readonly ShareClaim[], tolerance: number): ShareProblem[] {
  if (uniqBy(shares, (share) => share.partyKey).length > LIMITS.partiesPerSong) {
    return [{ code: 'tooManyParties' }];
  }
  return SHARE_ROLES.flatMap((role) => {
    const group = shares.filter((share) => share.role === role);
    const code = groupProblem(group, tolerance);
    return code ? [{ code, role }] : [];
  });
}

/** What stands in the way of registering a song with these shares. */
export function registrationShareProblems(shares: readonly ShareClaim[]): ShareProblem[] {
  const hasAuthor = shares.some((share) => share.role === 'author');
  const problems = commonProblems(shares, 0);
  return hasAuthor ? problems : [{ code: 'authorMissing', role: 'author' }, ...problems];
}

/** Real catalogues have composer-only works and thirds that total 99.99. */
export const importShareProblems = (shares: readonly ShareClaim[]) =>
  commonProblems(shares, IMPORT_TOLERANCE);
