import { useState } from 'react';
import type { Sent } from '@domain/calls/call';
import { listSongs } from '@domain/calls/songs';
import { usePages } from './usePages';

/** The member's songs. A search is not saved on the device, and while it is under way those found last stay on show. */
export function useSongPages(filter: Sent<typeof listSongs>) {
  const loaded = usePages(listSongs, filter, { isSaved: !filter.q });
  const { data, listKey, failure } = loaded;
  const [last, setLast] = useState({ data, listKey });
  const isSearching = Boolean(filter.q) && data === undefined && failure === null;
  if (!isSearching && data !== last.data) setLast({ data, listKey });
  return { ...loaded, ...(isSearching && last), isSearching };
}
