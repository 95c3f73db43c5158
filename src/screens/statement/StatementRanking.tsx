import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { TextButton } from '@/components/controls/TextButton';
import { RankRow } from '@/components/rows/RankRow';
import { useFormats } from '@/hooks/useFormats';
import { rankingLink, type UsageScope, usagesLink } from '@/utils/usageScope';
import type { Ranked } from '@domain/calls/reports';

interface StatementRankingProps {
  by: 'song' | 'channel';
  rows: Ranked[];
  currency: string;
  scope: UsageScope;
}

export function StatementRanking({ by, rows, currency, scope }: StatementRankingProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card
      heading={t(by === 'song' ? 'statementBySong' : 'statementBySource')}
      action={<TextButton label={t('seeAll')} onPress={() => router.push(rankingLink(by, scope))} />}
    >
      <Divided>
        {rows.map(({ amountCents, count, ...subject }, index) => (
          <RankRow
            key={index}
            rank={index + 1}
            title={subject.title ?? subject.channel ?? ''}
            figure={formats.money(amountCents, currency)}
            proportion={amountCents / Math.abs(rows[0]!.amountCents)}
            onPress={() => router.push(usagesLink({ ...scope, ...subject }))}
          />
        ))}
      </Divided>
    </Card>
  );
}
