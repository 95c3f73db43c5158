import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { ExportButton } from '@/components/usages/ExportButton';
import { UsageRow } from '@/components/usages/UsageRow';
import { usePages } from '@/hooks/usePages';
import { readScope, scopeFilter, scopeParams, type UsageScope } from '@/utils/usageScope';
import { listUsages } from '@domain/calls/usages';
import { NoSuchPageScreen } from '../no-such-page';
import { UsageFilters } from './UsageFilters';
import { UsageTotals } from './UsageTotals';

const setScope = (scope: UsageScope) => router.setParams(scopeParams(scope));

function UsageList({ scope }: { scope: UsageScope }) {
  const { t } = useTranslation();
  const loaded = usePages(listUsages, scopeFilter(scope));
  const totals = loaded.data?.totals ?? [];
  const isNarrowed = Object.values(scopeParams(scope)).some(Boolean);
  return (
    <ListPage
      title={t('usageList')}
      actions={
        totals.length > 0 && (
          <ExportButton scope={scope} currencies={totals.map(({ currency }) => currency)} />
        )
      }
      controls={<UsageFilters scope={scope} onChange={setScope} />}
      loaded={loaded}
      lead={totals.length > 0 && <UsageTotals totals={totals} />}
      keyOf={({ id }) => id}
      renderRow={(usage) => <UsageRow usage={usage} />}
      empty={
        <EmptyNotice
          icon="radio"
          title={t('noPlays')}
          text={t(isNarrowed ? 'noPlaysNarrowed' : 'noPlaysYet')}
        >
          {isNarrowed && <PillButton label={t('showAllUsages')} onPress={() => setScope({})} />}
        </EmptyNotice>
      }
    />
  );
}

export function UsagesScreen() {
  const scope = readScope(useLocalSearchParams());
  return scope ? <UsageList scope={scope} /> : <NoSuchPageScreen />;
}
