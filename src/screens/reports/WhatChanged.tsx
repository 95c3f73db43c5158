import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { IconTile } from '@/components/basics/Tile';
import { Words } from '@/components/basics/Words';
import { WellSwitch } from '@/components/controls/WellSwitch';
import { Row } from '@/components/rows/Row';
import { subjectKey, subjectLook } from '@/components/usages/subjectLook';
import { useFormats } from '@/hooks/useFormats';
import { usePeriodName } from '@/hooks/usePeriodName';
import { usagesLink, type FigureScope } from '@/utils/usageScope';
import type { Comparison } from '@domain/calls/reports';
import { withSign } from '@domain/formats';
import { growthPercent } from '@domain/growth';
import type { ReportTotal } from './HeadlineFigures';

interface WhatChangedProps {
  total: ReportTotal;
  comparison: Comparison;
  scope: FigureScope;
}

export function WhatChanged({ total, comparison, scope }: WhatChangedProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const period = usePeriodName()(comparison);
  const [side, setSide] = useState<'songs' | 'countries' | 'outlets'>('songs');
  const isBroadcast = scope.medium === 'broadcast';
  const sides = [
    { value: 'songs', label: t('rankingSongs') },
    { value: 'countries', label: t('rankingCountries') },
    { value: 'outlets', label: t(isBroadcast ? 'rankingChannels' : 'rankingDsps') },
  ] as const;
  const movers = [...comparison[side].rose, ...comparison[side].fell];

  function change(measure: keyof ReportTotal, before: ReportTotal, now: ReportTotal) {
    const print = (value: number) =>
      measure === 'count' ? formats.number(value) : formats.money(value, scope.currency);
    const rise = now[measure] - before[measure];
    const percent = growthPercent(now[measure], before[measure]);
    const figureTone = rise === 0 ? 'muted' : rise > 0 ? 'gain' : 'loss';
    return {
      leading: (
        <IconTile
          icon={rise === 0 ? 'remove' : rise > 0 ? 'trending-up' : 'trending-down'}
          tone={figureTone}
        />
      ),
      subtitle: `${print(before[measure])} → ${print(now[measure])}`,
      figure: withSign(rise, print(rise)),
      figureTone,
      note: percent === null ? t('newSinceLastYear') : formats.growth(percent),
    } as const;
  }

  return (
    <Card heading={t('whatChanged')}>
      <Words variant="small" tone="muted">
        {t('whatChangedNote', { period, date: formats.date(comparison.issuedBy) })}
      </Words>
      <Divided>
        <Row title={t(isBroadcast ? 'totalPlays' : 'totalStreams')} {...change('count', comparison, total)} />
        <Row title={t('totalEarned')} {...change('amountCents', comparison, total)} />
      </Divided>
      <WellSwitch label={t('biggestMoves')} options={sides} value={side} onChange={setSide} />
      {movers.length === 0 && <Words tone="muted">{t('nothingMoved')}</Words>}
      <Divided>
        {movers.map((mover) => (
          <Row
            key={subjectKey(mover)}
            {...change(isBroadcast ? 'count' : 'amountCents', mover.before, mover)}
            {...subjectLook(mover, formats)}
            onPress={() => router.push(usagesLink({ ...scope, ...mover }))}
          />
        ))}
      </Divided>
    </Card>
  );
}
