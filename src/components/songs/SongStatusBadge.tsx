import type { SongStatus } from '@domain/songStatus';
import { StateBadge } from '../basics/Badge';

export const SONG_STATUS_LOOKS = {
  draft: { icon: 'create', tone: 'muted', labelKey: 'songDraft' },
  pending_signatures: { icon: 'hourglass', tone: 'waiting', labelKey: 'songPendingSignatures' },
  under_review: { icon: 'eye', tone: 'accent', labelKey: 'songUnderReview' },
  registered: { icon: 'checkmark-circle', tone: 'gain', labelKey: 'songRegistered' },
  rejected: { icon: 'close-circle', tone: 'loss', labelKey: 'songRejected' },
} as const;

export function SongStatusBadge({ status }: { status: SongStatus }) {
  return <StateBadge {...SONG_STATUS_LOOKS[status]} />;
}
