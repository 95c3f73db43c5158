import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/basics/Words';
import { GAP } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { WIZARD_STEPS } from '@/utils/songDraft';

const BAR_HEIGHT = 4;

export function StepProgress({ step }: { step: number }) {
  const { t } = useTranslation();
  const { accent, muted } = usePalette();
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Words role="heading" aria-level={2} variant="strong">
          {t(WIZARD_STEPS[step] ?? 'stepSong')}
        </Words>
        <Words variant="small" tone="muted" tabular>
          {t('stepOf', { step: step + 1, steps: WIZARD_STEPS.length })}
        </Words>
      </View>
      <View style={styles.bars}>
        {WIZARD_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.bar,
              index > step && styles.ahead,
              { backgroundColor: index > step ? muted : accent },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  bars: { flexDirection: 'row', gap: 6 },
  bar: { flex: 1, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  ahead: { opacity: 0.25 },
});
