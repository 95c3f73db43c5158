import { pick } from 'es-toolkit';
import type { Account } from '@domain/calls/account';
import type { Sent } from '@domain/calls/call';
import { isrcSchema, nameSchema } from '@domain/calls/fields';
import type { previewDeclaration } from '@domain/calls/registration';
import type { SharedSong } from '@domain/calls/songs';
import { readDuration, writeDuration } from '@domain/duration';
import type { Locale } from '@domain/locales';
import { toHundredths, toPercent } from '@domain/shares';
import { isReleaseYear } from '@domain/tags';
import { tidyText } from '@domain/text';
import { draftShareProblems, toClaim, type ShareWriter } from './draftShares';
import type { SongDraft } from './songDraft';

const isName = (text: string) => nameSchema.safeParse(text).success;

const optional = (isValid: (text: string) => boolean) => (text: string) =>
  text.trim() === '' || isValid(text);

/** The server's year, which the latest release year goes by. */
export const currentYear = () => new Date().getUTCFullYear();

const FIELD_RULES = {
  title: isName,
  altTitle: optional(isName),
  duration: (text: string) => readDuration(text) !== null,
  language: isName,
  genre: optional(isName),
  album: optional(isName),
  releaseYear: optional((text) => isReleaseYear(tidyText(text), currentYear())),
  isrc: optional((text) => isrcSchema.safeParse(text).success),
  typedName: isName,
};
export type DraftField = keyof typeof FIELD_RULES;

export const isFieldValid = (draft: SongDraft, field: DraftField) => FIELD_RULES[field](draft[field]);

const areValid =
  (...fields: DraftField[]) =>
  (draft: SongDraft) =>
    fields.every((field) => isFieldValid(draft, field));

const STEP_RULES = [
  areValid('title', 'altTitle', 'duration', 'language', 'genre'),
  ({ shares }: SongDraft) => draftShareProblems(shares).length === 0,
  areValid('album', 'releaseYear', 'isrc'),
  areValid('typedName'),
];

export const isStepDone = (draft: SongDraft) => STEP_RULES[draft.step]?.(draft) ?? false;

export const newDraft = (
  id: string,
  { partyId, partyName, ipiNumber, role, locale }: Account,
): SongDraft => ({
  id,
  step: 0,
  title: '',
  altTitle: '',
  duration: '',
  language: locale,
  genre: '',
  shares: [{ partyId, name: partyName, ipiNumber, role, percent: '100' }],
  album: '',
  releaseYear: '',
  isrc: '',
  attachment: null,
  typedName: '',
});

export const draftOfSong = (song: SharedSong, write: ShareWriter): SongDraft => ({
  ...pick(song, ['id', 'title', 'attachment']),
  step: 0,
  altTitle: song.altTitle ?? '',
  duration: song.durationSec ? writeDuration(song.durationSec) : '',
  language: song.language ?? '',
  genre: song.genre ?? '',
  shares: song.shares.map(({ partyId, isMember, percent, ...share }) => ({
    ...share,
    partyId: isMember ? partyId : null,
    percent: write(toHundredths(percent)),
  })),
  album: song.album ?? '',
  releaseYear: String(song.releaseYear ?? ''),
  isrc: song.isrcs[0] ?? '',
  typedName: '',
});

export const toEntry = (draft: SongDraft, locale: Locale): Sent<typeof previewDeclaration> => ({
  ...pick(draft, ['id', 'title', 'altTitle', 'language', 'genre', 'album', 'isrc']),
  durationSec: readDuration(draft.duration) ?? 0,
  releaseYear: Number(tidyText(draft.releaseYear)) || null,
  shares: draft.shares.map((share) => ({
    role: share.role,
    percent: toPercent(toClaim(share).hundredths),
    ...(share.partyId ? { partyId: share.partyId } : { party: pick(share, ['name', 'ipiNumber']) }),
  })),
  attachment: draft.attachment && pick(draft.attachment, ['fileName', 'size', 'partIds']),
  locale,
});
