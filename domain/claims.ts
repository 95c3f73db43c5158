export const CLAIM_VERDICTS = ['accepted', 'declined'] as const;
export const CLAIM_STATUSES = ['open', ...CLAIM_VERDICTS] as const;

export const OPEN_CLAIMS_PER_MEMBER = 50;

/** How far the earliest time zone is ahead of UTC. */
const MOST_AHEAD_MS = 14 * 3_600_000;

/** Whether no broadcaster's clock has reached this time yet. */
export const isYetToAir = (playedAt: string, now: Date) =>
  playedAt > new Date(now.getTime() + MOST_AHEAD_MS).toISOString();
