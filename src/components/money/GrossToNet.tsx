import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import type { Breakdown } from '@domain/calls/income';
import { withSign } from '@domain/formats';
import { Divided } from '../basics/Divided';
import { FactRow } from '../rows/FactRow';

export function GrossToNet({
  currency,
  grossCents,
  adjustments,
  netCents,
}: Breakdown & { currency: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Divided>
      <FactRow label={t('grossRoyalties')} value={formats.money(grossCents, currency)} />
      {adjustments.map(({ reason, amountCents }, index) => (
        <FactRow
          key={index}
          label={reason}
          value={withSign(amountCents, formats.money(amountCents, currency))}
        />
      ))}
      <FactRow isStrong label={t('netAmount')} value={formats.money(netCents, currency)} />
    </Divided>
  );
}
