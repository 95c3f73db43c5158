import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasBeen } from '@/hooks/useHasBeen';
import { useHasHadTurn } from '@/hooks/useHasHadTurn';
import { facetKey, toggleFacet, type Facet } from '@/utils/facets';
import { Chip } from '../controls/Chip';
import { FACET_KINDS } from './facetKinds';
import { FacetSheet, type FacetChoice } from './FacetSheet';

/** The others lie past a phone's edge, and follow the first frame. */
const SUGGESTIONS_IN_VIEW = 2;

/** The chip that opens the sheet of all tags and writers. */
export function FacetOpener(choice: FacetChoice) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  // The sheet reads thousands of saved tags, which the screen must not wait for.
  const wasOpened = useHasBeen(isOpen);
  return (
    <>
      <Chip icon="options" label={t('tagsAndWriters')} onPress={() => setOpen(true)} />
      {wasOpened && <FacetSheet {...choice} isOpen={isOpen} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Chips for a `ChipRow`: the opener, the facets chosen, and any that are suggested. */
export function FacetChips({ facets, suggested = [], onChange }: FacetChoice & { suggested?: Facet[] }) {
  const { t } = useTranslation();
  const chosenKeys = facets.map(facetKey);
  const offered = suggested.slice(0, useHasHadTurn() ? Infinity : SUGGESTIONS_IN_VIEW);
  return (
    <>
      <FacetOpener facets={facets} onChange={onChange} />
      {uniqBy([...facets, ...offered], facetKey).map((facet) => (
        <Chip
          key={facetKey(facet)}
          icon={FACET_KINDS[facet.kind].icon}
          label={facet.value}
          aria-label={`${t(FACET_KINDS[facet.kind].labelKey)}: ${facet.value}`}
          isOn={chosenKeys.includes(facetKey(facet))}
          onPress={() => onChange(toggleFacet(facets, facet))}
        />
      ))}
    </>
  );
}
