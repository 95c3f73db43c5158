import { groupBy } from 'es-toolkit';
import { tagKey, tagsOfKind, type Tag } from '@domain/tags';
import { compareNames } from '@domain/text';
import type { RepertoireRow } from './row';

const COMMON_TAGS_A_KIND = 3;

export interface SongFilter {
  tag: Tag[];
  party: string[];
}

/** Each distinct item with the numbers of the songs that have it, those on most songs first. */
function songsBy<Item>(
  rows: readonly RepertoireRow[],
  itemsOf: (row: RepertoireRow) => Item[],
  { keyOf, nameOf }: Record<'keyOf' | 'nameOf', (item: Item) => string>,
) {
  const facets = new Map<string, Item & { numbers: number[] }>();
  for (const row of rows.filter(({ listed }) => listed)) {
    for (const item of itemsOf(row)) {
      const key = keyOf(item);
      if (facets.has(key)) facets.get(key)!.numbers.push(row.number);
      else facets.set(key, { numbers: [row.number], ...item });
    }
  }
  return [...facets.values()].sort(
    (a, b) => b.numbers.length - a.numbers.length || compareNames(nameOf(a), nameOf(b)),
  );
}

export const facetIndexOf = (rows: readonly RepertoireRow[]) => ({
  songs: rows.length,
  tags: songsBy(rows, ({ tags }) => tags, { keyOf: tagKey, nameOf: ({ value }) => value }),
  parties: songsBy(rows, ({ parties }) => parties.map(({ id, name }) => ({ id, name })), {
    keyOf: ({ id }) => id,
    nameOf: ({ name }) => name,
  }),
});

type FacetIndex = ReturnType<typeof facetIndexOf>;

/** 1 at the number of each song that passes. Tags of one kind widen a filter, and kinds narrow it; parties are a kind. */
export function songsPassing(index: FacetIndex, { tag, party }: SongFilter): Uint8Array {
  const byKind = Object.values(groupBy(tag, ({ kind }) => kind)).map((tags) => new Set(tags.map(tagKey)));
  const kinds = [
    ...byKind.map((keys) => index.tags.filter((each) => keys.has(tagKey(each)))),
    ...(party.length > 0 ? [index.parties.filter(({ id }) => party.includes(id))] : []),
  ].map((facets) => new Set(facets.flatMap(({ numbers }) => numbers)));
  return new Uint8Array(index.songs).map((_, number) => Number(kinds.every((songs) => songs.has(number))));
}

/** A few tags to offer as chips. Release years are left out, as beside a period they would read as one. */
export function commonTags(index: FacetIndex): Tag[] {
  const inUse = index.tags.map(({ kind, value }) => ({ kind, value }));
  return (['album', 'custom', 'genre'] as const).flatMap((kind) =>
    tagsOfKind(inUse, kind).slice(0, COMMON_TAGS_A_KIND),
  );
}
