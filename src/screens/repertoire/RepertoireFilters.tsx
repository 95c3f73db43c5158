import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided } from '@/components/basics/Divided';
import { IconTile } from '@/components/basics/Tile';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { PillButton } from '@/components/controls/PillButton';
import { SearchField } from '@/components/controls/SearchField';
import { FacetChips } from '@/components/filters/FacetChips';
import { ChoiceRow } from '@/components/sheets/ChoiceList';
import { Sheet } from '@/components/sheets/Sheet';
import { SONG_STATUS_LOOKS } from '@/components/songs/SongStatusBadge';
import { useAnswer } from '@/hooks/useAnswer';
import { listFacets } from '@domain/calls/facets';
import { SONG_STATUSES, type SongStatus } from '@domain/songStatus';
import type { RepertoireView } from './useRepertoireView';

const TAGS_OFFERED = 8;

function StatusChip({ view: { statuses, choose } }: { view: RepertoireView }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const nameOf = (status: SongStatus) => t(SONG_STATUS_LOOKS[status].labelKey);
  const chosen = statuses.map(nameOf).join(', ');
  return (
    <>
      <Chip
        role="button"
        label={chosen || t('songStatus')}
        aria-label={chosen ? `${t('songStatus')}: ${chosen}` : undefined}
        endIcon="chevron-down"
        isOn={chosen !== ''}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('songStatus')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <Divided>
          {SONG_STATUSES.map((status) => (
            <ChoiceRow
              key={status}
              role="checkbox"
              leading={<IconTile {...SONG_STATUS_LOOKS[status]} />}
              title={nameOf(status)}
              isOn={statuses.includes(status)}
              onPress={() => choose({ statuses: xor(statuses, [status]) })}
            />
          ))}
        </Divided>
        <PillButton label={t('done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

export function RepertoireFilters({ view }: { view: RepertoireView }) {
  const { t } = useTranslation();
  const commonTags = useAnswer(listFacets, {}).data?.tags.slice(0, TAGS_OFFERED);
  return (
    <>
      <SearchField
        label={t('searchRepertoire')}
        value={view.search}
        onChange={(search) => view.choose({ search })}
      />
      <ChipRow>
        <StatusChip view={view} />
        <FacetChips
          facets={view.facets}
          suggested={commonTags}
          onChange={(facets) => view.choose({ facets })}
        />
      </ChipRow>
    </>
  );
}
