import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { FacetOpener } from '@/components/filters/FacetChips';
import { CountrySheet } from '@/components/sheets/CountrySheet';
import { DatesSheet } from '@/components/sheets/DatesSheet';
import { CHANNEL_TYPE_LOOKS } from '@/components/usages/channelTypes';
import { useAnswer } from '@/hooks/useAnswer';
import { localDate } from '@/utils/localDate';
import { scopePeriod, type UsageScope } from '@/utils/usageScope';
import { yearBefore } from '@domain/calendar';
import { listRanking } from '@domain/calls/reports';
import { CHANNEL_TYPES } from '@domain/usage';
import { AppliedFilters, type ScopeChoice } from './AppliedFilters';
import { SongSheet } from './SongSheet';

export function UsageFilters({ scope, onChange }: ScopeChoice) {
  const { t } = useTranslation();
  const [picker, setPicker] = useState<'dates' | 'song' | 'country'>();
  const playedIn = useAnswer(listRanking, { by: 'country' }, { enabled: picker === 'country' });
  const narrow = (by: UsageScope) => onChange({ ...scope, ...by });
  const sheet = (name: typeof picker) => ({ isOpen: picker === name, onClose: () => setPicker(undefined) });

  return (
    <>
      <ChipRow>
        <Chip label={t('song')} endIcon="chevron-down" onPress={() => setPicker('song')} />
        <Chip label={t('country')} endIcon="chevron-down" onPress={() => setPicker('country')} />
        <Chip label={t('filterDates')} endIcon="chevron-down" onPress={() => setPicker('dates')} />
        {CHANNEL_TYPES.map((type) => (
          <Chip
            key={type}
            icon={CHANNEL_TYPE_LOOKS[type].icon}
            label={t(CHANNEL_TYPE_LOOKS[type].labelKey)}
            isOn={scope.channelType === type}
            onPress={() =>
              narrow({ medium: undefined, channelType: scope.channelType === type ? undefined : type })
            }
          />
        ))}
        <FacetOpener facets={scope.facets ?? []} onChange={(facets) => narrow({ facets })} />
      </ChipRow>
      <AppliedFilters scope={scope} onChange={onChange} />
      <SongSheet {...sheet('song')} value={scope.songId} onChoose={narrow} />
      <CountrySheet
        {...sheet('country')}
        value={scope.country}
        likely={playedIn.data?.items.flatMap(({ country }) => country ?? [])}
        onChoose={(country) => narrow({ country })}
      />
      <DatesSheet
        {...sheet('dates')}
        period={scopePeriod(scope) ?? { from: yearBefore(localDate()), to: localDate() }}
        onChoose={narrow}
      />
    </>
  );
}
