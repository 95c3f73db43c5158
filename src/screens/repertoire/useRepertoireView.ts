import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { TYPING_PAUSE_MS } from '@/components/controls/SearchField';
import { facetFilter, type Facet } from '@/utils/facets';
import type { SongStatus } from '@domain/songStatus';

interface Choices {
  search: string;
  statuses: SongStatus[];
  facets: Facet[];
}

const EVERY_SONG: Choices = { search: '', statuses: [], facets: [] };

/** What the member has typed and chosen, and the filter that it makes. */
export function useRepertoireView() {
  const [choices, setChoices] = useState(EVERY_SONG);
  const { search, statuses, facets } = choices;
  const [q] = useDebounce(search.trim(), TYPING_PAUSE_MS);
  return {
    ...choices,
    filter: { q: q || undefined, status: statuses, ...facetFilter(facets) },
    isNarrowed: q !== '' || statuses.length + facets.length > 0,
    choose: (change: Partial<Choices>) => setChoices({ ...choices, ...change }),
    showAll: () => setChoices(EVERY_SONG),
  };
}

export type RepertoireView = ReturnType<typeof useRepertoireView>;
