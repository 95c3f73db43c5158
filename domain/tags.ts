import { differenceBy, uniqBy, xorBy } from 'es-toolkit';
import { FIRST_YEAR } from './calendar';
import { LIMITS } from './limits';
import { characterCount, tidyText } from './text';

export const TAG_KINDS = ['album', 'genre', 'year', 'custom'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

export interface Tag {
  kind: TagKind;
  value: string;
}

export const TAGS_PER_SONG: Record<TagKind, number> = { album: 1, genre: 3, year: 1, custom: 20 };
const CUSTOM_TAG_LENGTH = 30;

/** The pick list. A genre may also be free text. */
export const COMMON_GENRES =
  'Pop|Rock|Hip-Hop|R&B|Electronic|Folk|Country|Jazz|Latin|Classical|Soundtrack'.split('|');

export interface TagProblem {
  code: 'tooMany' | 'badLength' | 'badYear';
  kind: TagKind;
  /** The most tags, the most characters or the latest year. */
  limit: number;
}

/** A tag as filters name it: `album:Night Drive`. */
export const tagLabel = ({ kind, value }: Tag) => `${kind}:${value}`;

export function readTagLabel(label: string): Tag | null {
  const kind = TAG_KINDS.find((candidate) => label.startsWith(`${candidate}:`));
  const value = kind && tidyText(label.slice(kind.length + 1));
  return kind && value ? { kind, value } : null;
}

/** Equal for two tidy tags that differ only in case. */
export const tagKey = (tag: Tag) => tagLabel(tag).toLowerCase();

export const tidyTag = ({ kind, value }: Tag): Tag => ({ kind, value: tidyText(value) });

export const tagsOfKind = (tags: readonly Tag[], kind: TagKind) => tags.filter((tag) => tag.kind === kind);

/** A song's tags with more. A new album or year takes the place of the old one. */
export function withTags(own: readonly Tag[], added: readonly Tag[]): Tag[] {
  const replacing = added.filter(({ kind }) => TAGS_PER_SONG[kind] === 1);
  return [...differenceBy(own, replacing, ({ kind }) => kind), ...added];
}

/** Where a song's first tags change, a member's follow in each kind that they have left as it was. */
export function followFirstTags(own: Tag[], before: readonly Tag[], after: readonly Tag[]): Tag[] {
  if (xorBy(before, after, tagLabel).length === 0) return own;
  const edited = xorBy(own, before, tagLabel);
  return TAG_KINDS.flatMap((kind) => tagsOfKind(tagsOfKind(edited, kind).length > 0 ? own : after, kind));
}

export const latestReleaseYear = (thisYear: number) => thisYear + 1;

export const isReleaseYear = (text: string, thisYear: number) =>
  /^\d{4}$/.test(text) && +text >= FIRST_YEAR && +text <= latestReleaseYear(thisYear);

function kindProblem(kind: TagKind, values: string[], thisYear: number): TagProblem | null {
  if (values.length > TAGS_PER_SONG[kind]) return { code: 'tooMany', kind, limit: TAGS_PER_SONG[kind] };
  if (kind === 'year') {
    const areYears = values.every((value) => isReleaseYear(value, thisYear));
    return areYears ? null : { code: 'badYear', kind, limit: latestReleaseYear(thisYear) };
  }
  const limit = kind === 'custom' ? CUSTOM_TAG_LENGTH : LIMITS.nameLength;
  const fits = (value: string) => value !== '' && characterCount(value) <= limit;
  return values.every(fits) ? null : { code: 'badLength', kind, limit };
}

/** Tidies a song's whole set of tags, drops duplicates, and lists each kind that breaks a limit. */
export function reviewTags(typed: readonly Tag[], thisYear: number): { tags: Tag[]; problems: TagProblem[] } {
  const tags = uniqBy(typed.map(tidyTag), tagKey);
  const valuesOf = (kind: TagKind) => tagsOfKind(tags, kind).map((tag) => tag.value);
  return { tags, problems: TAG_KINDS.flatMap((kind) => kindProblem(kind, valuesOf(kind), thisYear) ?? []) };
}

export const describeTagProblem = ({ code, kind, limit }: TagProblem) =>
  ({
    tooMany: `A song can have at most ${limit} ${kind} ${limit === 1 ? 'tag' : 'tags'}`,
    badLength: `Each ${kind} tag must have 1 to ${limit} characters`,
    badYear: `The release year must be from ${FIRST_YEAR} to ${limit}`,
  })[code];
