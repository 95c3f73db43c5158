export const SONG_STATUSES = [
  'draft',
  'pending_signatures',
  'under_review',
  'registered',
  'rejected',
] as const;
export type SongStatus = (typeof SONG_STATUSES)[number];

const NEXT_STATUSES: Record<SongStatus, readonly SongStatus[]> = {
  draft: ['pending_signatures'],
  // A decline or a withdrawal leads back to draft, so that no song waits for ever.
  pending_signatures: ['under_review', 'draft'],
  under_review: ['registered', 'rejected'],
  registered: [],
  rejected: ['draft'],
};

export const songCanMove = (from: SongStatus, to: SongStatus) => NEXT_STATUSES[from].includes(to);

export const isEditable = (status: SongStatus) => status === 'draft' || status === 'rejected';
