import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useFormats } from '@/hooks/useFormats';
import type { ShareWriter } from '@/utils/draftShares';
import type { DraftParty, SongDraft } from '@/utils/songDraft';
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

const PROBLEM_KEYS = {
  authorMissing: 'authorMissing',
  tooManyParties: 'tooManyParties',
  shareOutOfRange: 'shareOutOfRange',
  partyRepeated: 'partyRepeated',
  totalWrong: 'totalWrong',
} as const;

export const shareProblemText = (t: TFunction, { code }: ShareProblem) =>
  t(PROBLEM_KEYS[code], { most: LIMITS.partiesPerSong });

/** What tells a party from a namesake. */
export const partyNote = (t: TFunction, { partyId, ipiNumber }: DraftParty) =>
  compact([ipiNumber && `IPI ${ipiNumber}`, !partyId && t('nonMember')]).join(' · ');

export function useShareWriter(): ShareWriter {
  const formats = useFormats();
  return (hundredths) => formats.number(toPercent(hundredths));
}
