import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/basics/Words';
import { GAP } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { usePeriodName } from '@/hooks/usePeriodName';
import type { ReportHead } from '@domain/calls/reports';

/** Heads the figures with the period that the answer itself names, and with how far plays have come in. */
export function ReportedUntil({ report }: { report: ReportHead }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = usePeriodName();
  return (
    <View style={styles.line}>
      <Words role="heading" aria-level={2} variant="section">
        {nameOf(report)}
      </Words>
      {report.reported && (
        <Words variant="small" tone="muted">
          {t('reportedUpTo', { date: formats.playedAt(report.reported.to.slice(0, 10)) })}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginTop: 4,
  },
});
