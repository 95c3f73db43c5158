import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/controls/PillButton';
import { useShareFile } from '@/hooks/useFile';
import type { Period } from '@domain/calendar';
import { exportIncome } from '@domain/calls/income';

export function IncomeExports({ period }: { period: Period }) {
  const { t } = useTranslation();
  const pdf = useShareFile(exportIncome);
  const csv = useShareFile(exportIncome);
  return (
    <View style={styles.buttons}>
      <PillButton
        icon="share-outline"
        label={t('incomeSharePdf')}
        isBusy={pdf.isPending}
        onPress={() => pdf.submit({ ...period, format: 'pdf' })}
        style={styles.button}
      />
      <PillButton
        kind="quiet"
        icon="grid-outline"
        label={t('incomeShareCsv')}
        isBusy={csv.isPending}
        onPress={() => csv.submit({ ...period, format: 'csv' })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
