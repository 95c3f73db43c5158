import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Words } from '@/components/basics/Words';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { CHANNEL_TYPE_LOOKS } from '@/components/usages/channelTypes';
import { RankedRow } from '@/components/usages/RankedRow';
import { subjectKey } from '@/components/usages/subjectLook';
import { usePages } from '@/hooks/usePages';
import { usePeriodName } from '@/hooks/usePeriodName';
import { readScope, scopeFilter, scopePeriod, type UsageScope } from '@/utils/usageScope';
import { listRanking, RANKINGS, type Ranking } from '@domain/calls/reports';
import { NoSuchPageScreen } from './no-such-page';

const TITLE_KEYS = {
  song: 'rankingSongs',
  country: 'rankingCountries',
  channel: 'rankingChannels',
  show: 'rankingShows',
  dsp: 'rankingDsps',
} as const;

function WholeRanking({ by, scope }: { by: Ranking; scope: UsageScope }) {
  const { t } = useTranslation();
  const nameOf = usePeriodName();
  const loaded = usePages(listRanking, { ...scopeFilter(scope), by });
  const { medium, channelType, statementRef, facets = [] } = scope;
  const period = scopePeriod(scope);
  const about = compact([
    channelType ? t(CHANNEL_TYPE_LOOKS[channelType].labelKey) : medium && t(medium),
    statementRef,
    period && nameOf(period),
    ...facets.map(({ value }) => value),
  ]);
  const currency = loaded.data?.currency;
  const leader = loaded.data?.items[0];

  return (
    <ListPage
      title={t(TITLE_KEYS[by])}
      loaded={loaded}
      lead={<Words tone="muted">{about.join(' · ')}</Words>}
      keyOf={subjectKey}
      renderRow={(row, index) =>
        currency &&
        leader && (
          <RankedRow isCard rank={index + 1} row={row} leader={leader} scope={{ ...scope, currency }} />
        )
      }
      empty={<EmptyNotice icon="radio" title={t('noPlays')} text={t('noPlaysNarrowed')} />}
    />
  );
}

export function RankingScreen() {
  const params = useLocalSearchParams();
  const by = RANKINGS.find((ranking) => ranking === params.by);
  const scope = readScope(params);
  return by && scope ? <WholeRanking by={by} scope={scope} /> : <NoSuchPageScreen />;
}
