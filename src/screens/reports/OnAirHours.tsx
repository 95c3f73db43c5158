import { chunk, sum } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { useFormats } from '@/hooks/useFormats';
import { twoDigits } from '@domain/calendar';
import { HOURS_A_DAY, WeekGrid } from './WeekGrid';

const busiestOf = (plays: number[]) => plays.indexOf(Math.max(...plays));

const hourSpan = (hour: number) => `${twoDigits(hour)}:00–${twoDigits(hour + 1)}:00`;

export function OnAirHours({ hours }: { hours: number[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [touched, setTouched] = useState<number>();
  if (!hours.some((plays) => plays > 0)) return null;

  const selected = touched ?? busiestOf(hours);
  const description = chunk(hours, HOURS_A_DAY).map((day, weekday) => {
    const plays = `${formats.weekday(weekday)}: ${t('playCount', { count: sum(day) })}`;
    return sum(day) > 0 ? `${plays}, ${t('busiestAt', { hours: hourSpan(busiestOf(day)) })}` : plays;
  });
  return (
    <Card heading={t('whenOnAir')}>
      <WeekGrid
        values={hours}
        selected={selected}
        description={description.join('; ')}
        onSelect={setTouched}
      />
      <Words variant="strong" tabular aria-live="polite">
        {`${formats.weekday(Math.floor(selected / HOURS_A_DAY))} ${hourSpan(selected % HOURS_A_DAY)} · `}
        {t('playCount', { count: hours[selected] ?? 0 })}
      </Words>
      <Words variant="small" tone="muted">
        {t('whenOnAirNote')}
      </Words>
    </Card>
  );
}
