import { useTranslation } from 'react-i18next';
import { ButtonPair } from '@/components/controls/ButtonPair';
import { PillButton } from '@/components/controls/PillButton';
import { useShareFile } from '@/hooks/useFile';
import type { Period } from '@domain/calendar';
import { exportIncome } from '@domain/calls/income';

export function IncomeExports({ period }: { period: Period }) {
  const { t } = useTranslation();
  const pdf = useShareFile(exportIncome);
  const csv = useShareFile(exportIncome);
  return (
    <ButtonPair>
      <PillButton
        kind="quiet"
        icon="grid-outline"
        label={t('incomeShareCsv')}
        isBusy={csv.isPending}
        onPress={() => csv.submit({ ...period, format: 'csv' })}
      />
      <PillButton
        icon="share-outline"
        label={t('incomeSharePdf')}
        isBusy={pdf.isPending}
        onPress={() => pdf.submit({ ...period, format: 'pdf' })}
      />
    </ButtonPair>
  );
}
