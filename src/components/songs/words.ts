import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { FIRST_YEAR } from '@domain/calendar';
import { REGISTRATION_CERTIFICATE, type Certification, type SongShare } from '@domain/calls/songs';
import { tagsOfKind, type Tag, type TagProblem } from '@domain/tags';

export const ROLE_KEYS = {
  author: { one: 'roleAuthor', group: 'roleAuthors' },
  composer: { one: 'roleComposer', group: 'roleComposers' },
  publisher: { one: 'rolePublisher', group: 'rolePublishers' },
} as const;

/** What tells a party from a namesake. */
export const partyNote = (t: TFunction, { ipiNumber, isMember }: Pick<SongShare, 'ipiNumber' | 'isMember'>) =>
  compact([ipiNumber && `IPI ${ipiNumber}`, !isMember && t('nonMember')]).join(' · ');

export function tagProblemText(t: TFunction, { code, kind, limit }: TagProblem) {
  if (code === 'badYear') return t('tagBadYear', { first: FIRST_YEAR, limit });
  if (code === 'badLength') return t('tagTooLong', { limit });
  return t(kind === 'genre' ? 'tagTooManyGenres' : 'tagTooMany', { limit });
}

export const certificationName = (t: TFunction, { type }: Certification) =>
  type === REGISTRATION_CERTIFICATE ? t('registrationCertificate') : type;

/** A song's album and year, as far as it has them. */
export const releaseText = (tags: readonly Tag[]) =>
  [...tagsOfKind(tags, 'album'), ...tagsOfKind(tags, 'year')].map(({ value }) => value).join(' · ');
