import { groupBy } from 'es-toolkit';
import { tagKey, type Tag } from '@domain/tags';
import { compareNames } from '@domain/text';
import type { RepertoireRow } from './row';

export interface SongFilter {
  tag: Tag[];
  party: string[];
}

/** Tags of one kind widen a filter and kinds narrow it. Parties count as one more kind. */
export function songMatcher({ tag, party }: SongFilter) {
  const keysByKind = Object.values(groupBy(tag, ({ kind }) => kind)).map((tags) => new Set(tags.map(tagKey)));
  return (row: RepertoireRow) =>
    keysByKind.every((keys) => row.tags.some((own) => keys.has(tagKey(own)))) &&
    (party.length === 0 || row.parties.some(({ id }) => party.includes(id)));
}

/** The member's tags, those on most songs first. */
export function tagsInUse(rows: readonly RepertoireRow[]) {
  const counted = new Map<string, Tag & { songs: number }>();
  for (const tag of rows.flatMap((row) => (row.listed ? row.tags : []))) {
    const key = tagKey(tag);
    const entry = counted.get(key) ?? { ...tag, songs: 0 };
    entry.songs++;
    counted.set(key, entry);
  }
  return [...counted.values()].sort((a, b) => b.songs - a.songs || compareNames(a.value, b.value));
}
