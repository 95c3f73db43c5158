import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { CHANNEL_TYPE_LOOKS } from '@/components/usages/channelTypes';
import { useFormats } from '@/hooks/useFormats';
import { usePeriodName } from '@/hooks/usePeriodName';
import { toggleFacet } from '@/utils/facets';
import { scopePeriod, type UsageScope } from '@/utils/usageScope';

export interface ScopeChoice {
  scope: UsageScope;
  onChange: (scope: UsageScope) => void;
}

/** Everything that narrows the list, each as a chip that takes it away. */
export function AppliedFilters({ scope, onChange }: ScopeChoice) {
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = usePeriodName();
  const { songId, statementId, country, channelType, medium, facets = [] } = scope;
  const period = scopePeriod(scope);
  const chip = (label: string | undefined, ...fields: (keyof UsageScope)[]) =>
    label ? [{ label, without: omit(scope, fields) }] : [];

  const chips = [
    ...chip(songId && (scope.title ?? t('song')), 'songId', 'title'),
    ...chip(statementId && (scope.statementRef ?? t('statementTitle')), 'statementId', 'statementRef'),
    ...chip(scope.show, 'show'),
    ...chip(scope.channel, 'channel'),
    ...chip(scope.dsp, 'dsp'),
    ...chip(country && formats.country(country), 'country'),
    ...chip(period && nameOf(period), 'from', 'to'),
    ...facets.map((facet) => ({
      label: facet.value,
      without: { ...scope, facets: toggleFacet(facets, facet) },
    })),
    ...chip(
      channelType ? t(CHANNEL_TYPE_LOOKS[channelType].labelKey) : medium && t(medium),
      'channelType',
      'medium',
    ),
    ...chip(scope.currency, 'currency'),
  ];
  if (chips.length === 0) return null;
  return (
    <ChipRow>
      {chips.map(({ label, without }, index) => (
        <Chip
          key={index}
          isOn
          role="button"
          label={label}
          aria-label={t('removeFilter', { name: label })}
          endIcon="close"
          onPress={() => onChange(without)}
        />
      ))}
    </ChipRow>
  );
}
