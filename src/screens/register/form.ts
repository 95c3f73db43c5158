import type { TFunction } from 'i18next';
import { useFormats } from '@/hooks/useFormats';
import type { ShareWriter } from '@/utils/draftShares';
import type { SongDraft } from '@/utils/songDraft';
import { LIMITS } from '@domain/limits';
import { toPercent, type ShareProblem } from '@domain/shares';

/** What each step of the wizard works on. */
export interface DraftForm {
  slot: string;
  draft: SongDraft;
  /** Saves the change on the device. */
  change: (fields: Partial<SongDraft>) => void;
  /** Set once the member has tried to go on, so that fields they have not visited show their errors too. */
  showsErrors: boolean;
}

export const ADD_KEYS = { author: 'addAuthor', composer: 'addComposer', publisher: 'addPublisher' } as const;

export const shareProblemText = (t: TFunction, { code }: ShareProblem) =>
  t(code, { most: LIMITS.partiesPerSong });

export function useShareWriter(): ShareWriter {
  const formats = useFormats();
  return (hundredths) => formats.number(toPercent(hundredths));
}
