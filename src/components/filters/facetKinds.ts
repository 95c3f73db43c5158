export const FACET_KINDS = {
  album: { icon: 'disc', labelKey: 'facetAlbum' },
  genre: { icon: 'musical-note', labelKey: 'facetGenre' },
  year: { icon: 'calendar-clear', labelKey: 'facetYear' },
  custom: { icon: 'pricetag', labelKey: 'facetCustom' },
  party: { icon: 'person', labelKey: 'facetParty' },
} as const;
