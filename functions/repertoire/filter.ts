import { groupBy } from 'es-toolkit';
import { tagKey, tagsOfKind, type Tag } from '@domain/tags';
import { compareNames } from '@domain/text';
import type { RepertoireRow } from './row';

const COMMON_TAGS_A_KIND = 3;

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

/** Each distinct item with how often it occurs, the most frequent first. */
function countSongs<Item>(items: Item[], keyOf: (item: Item) => string, nameOf: (item: Item) => string) {
  return Object.values(groupBy(items, keyOf))
    .map((same) => ({ ...same[0]!, songs: same.length }))
    .sort((a, b) => b.songs - a.songs || compareNames(nameOf(a), nameOf(b)));
}

/** The member's tags, those on most songs first. */
export function tagsInUse(rows: readonly RepertoireRow[]) {
  const tags = rows.flatMap((row) => (row.listed ? row.tags : []));
  return countSongs(tags, tagKey, ({ value }) => value);
}

/** The writers and publishers of the member's songs, those on most songs first. */
export function partiesInUse(rows: readonly RepertoireRow[]) {
  const parties = rows.flatMap((row) => (row.listed ? row.parties : []));
  return countSongs(
    parties,
    ({ id }) => id,
    ({ name }) => name,
  ).map(({ id, name, songs }) => ({ id, name, songs }));
}

/** A few tags to offer as chips. Release years are left out, as beside a period they would read as one. */
export function commonTags(rows: readonly RepertoireRow[]): Tag[] {
  const inUse = tagsInUse(rows).map(({ kind, value }) => ({ kind, value }));
  return (['album', 'custom', 'genre'] as const).flatMap((kind) =>
    tagsOfKind(inUse, kind).slice(0, COMMON_TAGS_A_KIND),
  );
}
