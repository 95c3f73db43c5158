import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { usagesLink, type FigureScope } from '@/utils/usageScope';
import type { Ranked } from '@domain/calls/reports';
import { RankRow, type RankRowProps } from '../rows/RankRow';
import { COUNT_KEYS } from './channelTypes';
import { subjectLook } from './subjectLook';

interface RankedRowProps extends Pick<RankRowProps, 'rank' | 'isCard'> {
  row: Ranked;
  /** The ranking's first row, whose bar is full. */
  leader: Ranked;
  scope: FigureScope;
}

/** A row of a ranking, which leads to the lines that it adds up. */
export function RankedRow({ row, leader, scope, ...place }: RankedRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const amount = formats.money(row.amountCents, scope.currency);
  // Across both media a count would add plays to streams.
  const count = scope.medium && t(COUNT_KEYS[scope.medium], { count: row.count });
  const measure = scope.medium === 'broadcast' ? 'count' : 'amountCents';
  return (
    <RankRow
      {...place}
      {...subjectLook(row, formats)}
      {...(measure === 'count' ? { figure: count, note: amount } : { figure: amount, note: count })}
      proportion={Math.max(0, row[measure]) / leader[measure]}
      onPress={() => router.push(usagesLink({ ...scope, ...row }))}
    />
  );
}
