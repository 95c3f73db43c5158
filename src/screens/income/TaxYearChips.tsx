import { isEqual, range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { DatesSheet } from '@/components/sheets/DatesSheet';
import { useFormats } from '@/hooks/useFormats';
import { localDate } from '@/utils/localDate';
import { type Period, yearOf, yearPeriod } from '@domain/calendar';

const YEARS_OFFERED = 3;

/** The latest calendar years, and two dates for any other tax year. */
export function TaxYearChips({ period, onChoose }: { period: Period; onChoose: (period: Period) => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isChoosing, setChoosing] = useState(false);
  const years = range(YEARS_OFFERED).map((ago) => yearOf(localDate()) - ago);
  const chosenYear = years.find((year) => isEqual(yearPeriod(year), period));
  return (
    <>
      <ChipRow>
        {years.map((year) => (
          <Chip
            key={year}
            role="radio"
            label={String(year)}
            isOn={year === chosenYear}
            onPress={() => onChoose(yearPeriod(year))}
          />
        ))}
        <Chip
          role="button"
          icon="calendar"
          label={chosenYear ? t('filterDates') : formats.period(period)}
          isOn={!chosenYear}
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      <DatesSheet
        isOpen={isChoosing}
        onClose={() => setChoosing(false)}
        period={period}
        onChoose={onChoose}
      />
    </>
  );
}
