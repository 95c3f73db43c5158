import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@domain/calendar';
import { DateField } from '../controls/DateField';
import { PillButton } from '../controls/PillButton';
import { Sheet, type SheetProps } from './Sheet';

interface DatesChoice {
  /** What the fields start with. */
  period: Period;
  onChoose: (period: Period) => void;
}

function DatesForm({ period, onChoose }: DatesChoice) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(period.from);
  const [to, setTo] = useState(period.to);
  const isInOrder = from <= to;
  return (
    <>
      <DateField label={t('fromDate')} value={from} onChange={setFrom} />
      <DateField
        label={t('toDate')}
        value={to}
        onChange={setTo}
        error={isInOrder ? undefined : t('datesOutOfOrder')}
      />
      <PillButton label={t('apply')} disabled={!isInOrder} onPress={() => onChoose({ from, to })} />
    </>
  );
}

type DatesSheetProps = DatesChoice & Pick<SheetProps, 'isOpen' | 'onClose'>;

/** Asks for a period as two dates. */
export function DatesSheet({ isOpen, onClose, period, onChoose }: DatesSheetProps) {
  const { t } = useTranslation();
  function handleChoose(chosen: Period) {
    onChoose(chosen);
    onClose();
  }
  return (
    <Sheet title={t('chooseDates')} isOpen={isOpen} onClose={onClose}>
      <DatesForm period={period} onChoose={handleChoose} />
    </Sheet>
  );
}
