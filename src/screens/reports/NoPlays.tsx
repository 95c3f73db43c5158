import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { useReportViewStore } from '@/store/reportViewStore';

const showLatest = () => useReportViewStore.setState({ period: undefined, currency: undefined, facets: [] });

export function NoPlays() {
  const { t } = useTranslation();
  const isNarrowed = useReportViewStore((view) =>
    Boolean(view.period ?? view.currency ?? view.facets.length),
  );
  return (
    <EmptyNotice icon="radio" title={t('noPlays')} text={t(isNarrowed ? 'noPlaysNarrowed' : 'noPlaysYet')}>
      {isNarrowed && <PillButton label={t('showLatestPlays')} onPress={showLatest} />}
    </EmptyNotice>
  );
}
