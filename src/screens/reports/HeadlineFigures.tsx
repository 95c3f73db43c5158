import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FigureTiles } from '@/components/figures/FigureTiles';
import { useFormats } from '@/hooks/useFormats';
import { usagesLink, type FigureScope } from '@/utils/usageScope';

const COUNT_LOOKS = {
  broadcast: { icon: 'radio', labelKey: 'totalPlays' },
  online: { icon: 'headset', labelKey: 'totalStreams' },
} as const;

export interface ReportTotal {
  count: number;
  amountCents: number;
}

export function HeadlineFigures({ total, scope }: { total: ReportTotal; scope: FigureScope }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { icon, labelKey } = COUNT_LOOKS[scope.medium ?? 'broadcast'];
  const onPress = () => router.push(usagesLink(scope));
  return (
    <FigureTiles
      figures={[
        { icon, label: t(labelKey), value: formats.number(total.count), onPress },
        {
          icon: 'cash',
          label: t('totalEarned'),
          value: formats.money(total.amountCents, scope.currency),
          onPress,
        },
      ]}
    />
  );
}
