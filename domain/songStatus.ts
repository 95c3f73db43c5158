export const SONG_STATUSES = [
  'draft',
  'pending_signatures',
  'under_review',
  'registered',
  'rejected',
] as const;
export type SongStatus = (typeof SONG_STATUSES)[number];

export type SongMove =
  'submitted' | 'completed' | 'declined' | 'withdrawn' | 'registered' | 'rejected' | 'edited';

/** Everything that can happen to a song's status. */
export const SONG_MOVES: Record<SongMove, { from: readonly SongStatus[]; to: SongStatus }> = {
  submitted: { from: ['draft'], to: 'pending_signatures' },
  completed: { from: ['pending_signatures'], to: 'under_review' },
  // A decline or a withdrawal leads back to draft, so that no song waits for ever.
  declined: { from: ['pending_signatures'], to: 'draft' },
  withdrawn: { from: ['pending_signatures'], to: 'draft' },
  registered: { from: ['under_review'], to: 'registered' },
  rejected: { from: ['under_review'], to: 'rejected' },
  edited: { from: ['draft', 'rejected'], to: 'draft' },
};

export const isEditable = (status: SongStatus) => SONG_MOVES.edited.from.includes(status);
