import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/basics/Icon';
import { FigureTiles } from '@/components/figures/FigureTiles';
import { useFormats } from '@/hooks/useFormats';
import { type UsageScope, usagesLink } from '@/utils/usageScope';
import type { StatementDetail } from '@domain/calls/payments';
import type { Medium } from '@domain/usage';

export function StatementFigures({ statement, scope }: { statement: StatementDetail; scope: UsageScope }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const figure = (icon: IconName, label: string, count: number, medium?: Medium) =>
    count !== 0 && {
      icon,
      label,
      value: formats.number(count),
      onPress: () => router.push(usagesLink({ ...scope, medium })),
    };
  const figures = [
    figure('list', t('usageList'), statement.lines),
    figure('radio', t('totalPlays'), statement.plays, 'broadcast'),
    figure('headset', t('totalStreams'), statement.streams, 'online'),
  ];
  return <FigureTiles figures={compact(figures)} />;
}
