import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Words } from '@/components/basics/Words';
import { IconButton } from '@/components/controls/IconButton';
import { WellSwitch } from '@/components/controls/WellSwitch';
import { DatesSheet } from '@/components/sheets/DatesSheet';
import { localDate } from '@/utils/localDate';
import { FIRST_YEAR, quarterPeriod, yearOf, yearPeriod, type Period } from '@domain/calendar';

const QUARTERS = ['1', '2', '3', '4'] as const;
const PARTS = ['year', ...QUARTERS] as const;
type Part = (typeof PARTS)[number];

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

const periodOf = (year: number, part: Part) =>
  part === 'year' ? yearPeriod(year) : quarterPeriod(`${year}-Q${part}`);

const partOf = (period: Period) => PARTS.find((part) => isEqual(period, periodOf(yearOf(period.to), part)));

export function YearStepper({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const year = yearOf(period.to);
  const step = (by: number) => onChange(periodOf(year + by, partOf(period) ?? 'year'));
  return (
    <>
      <IconButton
        icon="chevron-back"
        label={t('previousYear')}
        disabled={year <= FIRST_YEAR}
        onPress={() => step(-1)}
      />
      <Words variant="section" tabular maxFontSizeMultiplier={1.3} aria-live="polite">
        {year}
      </Words>
      <IconButton
        icon="chevron-forward"
        label={t('nextYear')}
        disabled={year >= yearOf(localDate())}
        onPress={() => step(1)}
      />
    </>
  );
}

export function PeriodSwitch({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const [isChoosingDates, setChoosingDates] = useState(false);
  const options = [
    { value: 'year', label: t('wholeYear') },
    ...QUARTERS.map((number) => ({ value: number, label: t('quarterShort', { number }) })),
    { value: 'dates', label: t('chooseDates'), icon: 'calendar' },
  ] as const;
  return (
    <>
      <WellSwitch
        isAccented
        label={t('reportPeriod')}
        options={options}
        value={partOf(period) ?? 'dates'}
        onChange={(part) =>
          part === 'dates' ? setChoosingDates(true) : onChange(periodOf(yearOf(period.to), part))
        }
      />
      <DatesSheet
        isOpen={isChoosingDates}
        onClose={() => setChoosingDates(false)}
        period={period}
        onChoose={onChange}
      />
    </>
  );
}
