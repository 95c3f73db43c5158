import type { SongDocument } from '@domain/calls/documents';
import { StateBadge } from '../basics/Badge';

const STATES = {
  awaiting_user: { labelKey: 'documentWaiting', icon: 'create', tone: 'waiting' },
  signed: { labelKey: 'documentSigned', icon: 'checkmark-circle', tone: 'accent' },
  complete: { labelKey: 'documentComplete', icon: 'checkmark-done-circle', tone: 'gain' },
  void: { labelKey: 'documentVoid', icon: 'close-circle', tone: 'muted' },
} as const;

export function DocumentBadge({ state }: Pick<SongDocument, 'state'>) {
  return <StateBadge {...STATES[state]} />;
}
