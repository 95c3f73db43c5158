import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  monthOf,
  monthPeriod,
  quarterOf,
  quarterPeriod,
  yearOf,
  yearPeriod,
  type Period,
} from '@domain/calendar';
import { useFormats } from './useFormats';

/** Names a period as briefly as it can: `2026`, `Q1 2026`, `March 2026`, or its two dates. */
export function usePeriodName() {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ from, to }: Period) => {
    const is = (period: Period) => isEqual(period, { from, to });
    const year = yearOf(from);
    if (is(yearPeriod(year))) return String(year);
    if (is(quarterPeriod(quarterOf(from))))
      return `${t('quarterShort', { number: quarterOf(from).slice(-1) })} ${year}`;
    return is(monthPeriod(monthOf(from))) ? formats.month(from) : formats.period({ from, to });
  };
}
