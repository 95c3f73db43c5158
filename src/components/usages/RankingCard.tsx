import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { rankingLink, type FigureScope } from '@/utils/usageScope';
import type { Ranked, Ranking } from '@domain/calls/reports';
import { Card } from '../basics/Card';
import { Divided } from '../basics/Divided';
import { TextButton } from '../controls/TextButton';
import { RankedRow } from './RankedRow';
import { subjectKey } from './subjectLook';

const ROWS_SHOWN = 5;

interface RankingCardProps {
  heading: string;
  by: Ranking;
  rows: Ranked[];
  scope: FigureScope;
}

/** The top of a ranking, with the way to all of it. A ranking without rows shows nothing. */
export function RankingCard({ heading, by, rows, scope }: RankingCardProps) {
  const { t } = useTranslation();
  const [leader] = rows;
  if (!leader) return null;
  const seeAll = <TextButton label={t('seeAll')} onPress={() => router.push(rankingLink(by, scope))} />;
  return (
    <Card heading={heading} action={seeAll}>
      <Divided>
        {rows.slice(0, ROWS_SHOWN).map((row, index) => (
          <RankedRow key={subjectKey(row)} rank={index + 1} row={row} leader={leader} scope={scope} />
        ))}
      </Divided>
    </Card>
  );
}
