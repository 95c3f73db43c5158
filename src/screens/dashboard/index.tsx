import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GrowthCards } from '@/components/money/GrowthCards';
import { MoneyToCome } from '@/components/money/MoneyToCome';
import { BelowFold } from '@/components/page/BelowFold';
import { Column, Columns } from '@/components/page/Columns';
import { AnswerPage } from '@/components/page/ScrollPage';
import { SectionHeading } from '@/components/page/SectionHeading';
import { useAnswer } from '@/hooks/useAnswer';
import { getDashboard, type Dashboard } from '@domain/calls/dashboard';
import { DocumentsLink } from './DocumentsLink';
import { LatestUsages } from './LatestUsages';
import { NothingReported } from './NothingReported';
import { TopEarners } from './TopEarners';

const DashboardSections = memo(function DashboardSections({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { topSongs, topSongsPeriod, latestUsages, waitingDocumentCount } = dashboard;
  return (
    <Columns>
      <Column>
        <MoneyToCome next={dashboard.nextPayment} balance={dashboard} />
        {waitingDocumentCount > 0 && <DocumentsLink waiting={waitingDocumentCount} />}
        {dashboard.growth.length > 0 && (
          <SectionHeading title={t('dashboardThisYear')} onPress={() => router.navigate('/payments')} />
        )}
        <GrowthCards balance={dashboard} />
      </Column>
      <Column>
        {topSongsPeriod ? (
          <>
            <TopEarners songs={topSongs} period={topSongsPeriod} />
            <BelowFold>
              <LatestUsages usages={latestUsages} />
            </BelowFold>
          </>
        ) : (
          <NothingReported hasSongs={dashboard.songCount > 0} />
        )}
        {waitingDocumentCount === 0 && <DocumentsLink waiting={0} />}
      </Column>
    </Columns>
  );
});

export function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <AnswerPage isTab title={t('dashboard')} loaded={useAnswer(getDashboard, {})}>
      {(dashboard) => <DashboardSections dashboard={dashboard} />}
    </AnswerPage>
  );
}
