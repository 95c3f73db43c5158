import type { Received } from '@domain/calls/call';
import type { ListedSong, listSongs } from '@domain/calls/songs';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { songsPassing, type SongFilter } from './facets';
import { findSongs } from './search';
import { readIndex } from './snapshot';

/** Nothing where the filter lets every song pass. */
export const filterSongs = async (context: MemberContext, { tag = [], party = [] }: Partial<SongFilter>) =>
  tag.length + party.length > 0
    ? songsPassing(await readIndex(context, 'facets'), { tag, party })
    : undefined;

export async function songList(
  context: MemberContext,
  { q, status, cursor, ...filter }: Received<typeof listSongs>,
) {
  const [index, passing] = await Promise.all([readIndex(context, 'search'), filterSongs(context, filter)]);
  const found = findSongs(index, q).filter(
    ([number, own]) => (status.length === 0 || status.includes(own)) && (!passing || passing[number]),
  );
  const { items, nextCursor } = pageFrom(found, ([number]) => String(number), cursor);
  return {
    items: items.map(([, , listing]) => JSON.parse(listing.toString()) as ListedSong),
    nextCursor,
    total: found.length,
  };
}

export async function facetList(context: MemberContext) {
  const { tags, parties } = await readIndex(context, 'facets');
  const counted = <Facet extends { numbers: number[] }>({ numbers, ...facet }: Facet) => ({
    ...facet,
    songs: numbers.length,
  });
  return { tags: tags.map(counted), parties: parties.map(counted) };
}
