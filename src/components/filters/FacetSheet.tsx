import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/hooks/useAnswer';
import { facetKey, toggleFacet, type Facet } from '@/utils/facets';
import type { Answer } from '@domain/calls/call';
import { listFacets } from '@domain/calls/facets';
import { foldText } from '@domain/text';
import { IconTile } from '../basics/Tile';
import { ButtonPair } from '../controls/ButtonPair';
import { PillButton } from '../controls/PillButton';
import { SearchField } from '../controls/SearchField';
import { WellSwitch } from '../controls/WellSwitch';
import { WhenLoaded } from '../page/WhenLoaded';
import { ChoiceList, ChoiceRow } from '../sheets/ChoiceList';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { FACET_KINDS } from './facetKinds';

export interface FacetChoice {
  facets: Facet[];
  onChange: (facets: Facet[]) => void;
}

function FacetList({ all, facets, onChange }: FacetChoice & { all: Answer<typeof listFacets> }) {
  const { t } = useTranslation();
  const [side, setSide] = useState<'tags' | 'parties'>('tags');
  const [search, setSearch] = useState('');
  const offered: (Facet & { songs: number })[] =
    side === 'tags'
      ? all.tags
      : all.parties.map(({ id, name, songs }) => ({ kind: 'party', id, value: name, songs }));
  const wanted = foldText(search);
  const chosenKeys = facets.map(facetKey);
  const sides = [
    { value: 'tags', label: t('facetTags') },
    { value: 'parties', label: t('facetParties') },
  ] as const;

  return (
    <>
      <WellSwitch label={t('tagsAndWriters')} options={sides} value={side} onChange={setSide} />
      <SearchField label={t('searchFacets')} value={search} onChange={setSearch} />
      <ChoiceList
        items={wanted ? offered.filter(({ value }) => foldText(value).includes(wanted)) : offered}
        keyOf={facetKey}
        renderRow={({ songs, ...facet }) => (
          <ChoiceRow
            role="checkbox"
            leading={<IconTile icon={FACET_KINDS[facet.kind].icon} />}
            title={facet.value}
            subtitle={`${t(FACET_KINDS[facet.kind].labelKey)} · ${t('songCount', { count: songs })}`}
            isOn={chosenKeys.includes(facetKey(facet))}
            onPress={() => onChange(toggleFacet(facets, facet))}
          />
        )}
      />
    </>
  );
}

export function FacetSheet({
  isOpen,
  onClose,
  ...choice
}: FacetChoice & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  const loaded = useAnswer(listFacets, {}, { enabled: isOpen });
  return (
    <Sheet isTall title={t('tagsAndWriters')} isOpen={isOpen} onClose={onClose}>
      <WhenLoaded loaded={loaded} skeleton="rows">
        {(all) => <FacetList all={all} {...choice} />}
      </WhenLoaded>
      <View style={styles.foot}>
        <ButtonPair>
          {choice.facets.length > 0 && (
            <PillButton kind="quiet" label={t('clearFacets')} onPress={() => choice.onChange([])} />
          )}
          <PillButton label={t('done')} onPress={onClose} />
        </ButtonPair>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: 'auto' },
});
