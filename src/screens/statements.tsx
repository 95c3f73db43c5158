import { router, useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { statementRow } from '@/components/money/statementRow';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { RowCard } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import { usePages } from '@/hooks/usePages';
import { listOwnStatements, type Statement } from '@domain/calls/payments';

const StatementCard = memo(function StatementCard({ statement }: { statement: Statement }) {
  return <RowCard {...statementRow(statement, useFormats())} />;
});

export function StatementsScreen() {
  const { t } = useTranslation();
  const isNarrowed = useLocalSearchParams().only === 'unscheduled';
  const loaded = usePages(listOwnStatements, { only: isNarrowed ? 'unscheduled' : undefined });
  return (
    <ListPage
      title={t('statementsTitle')}
      loaded={loaded}
      controls={
        <ChipRow>
          <Chip
            label={t('notYetScheduled')}
            isOn={isNarrowed}
            onPress={() => router.setParams({ only: isNarrowed ? undefined : 'unscheduled' })}
          />
        </ChipRow>
      }
      lead={
        isNarrowed && Boolean(loaded.data?.items.length) && <Callout text={t('notYetScheduledMeaning')} />
      }
      keyOf={({ id }) => id}
      renderRow={(statement) => <StatementCard statement={statement} />}
      empty={
        <EmptyNotice
          icon="receipt"
          title={t(isNarrowed ? 'statementsNoneWaiting' : 'statementsNone')}
          text={t('statementsNoneHint')}
        />
      }
    />
  );
}
