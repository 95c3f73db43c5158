import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { InPalette, useChosenPalette } from '@/hooks/usePalette';
import { queryClient } from '@/services/queries';
import { dropSavedAnswers } from '@/services/savedAnswers';

/** Takes the place of the whole app after a render error, so it relies on none of its providers. */
export function BreakdownScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const palette = useChosenPalette();

  function handleRestart() {
    // A saved answer may be the cause, and would break the screen again before a new one could come.
    dropSavedAnswers();
    queryClient.clear();
    void retry();
  }
  return (
    <InPalette value={palette}>
      <ScrollView
        role="main"
        style={{ backgroundColor: palette.page }}
        contentContainerStyle={styles.content}
      >
        <Words role="heading" aria-level={1} variant="title" style={styles.name}>
          Songtally
        </Words>
        <EmptyNotice icon="warning" title={t('breakdown')} text={t('breakdownHint')}>
          <PillButton label={t('toDashboard')} onPress={handleRestart} />
        </EmptyNotice>
      </ScrollView>
    </InPalette>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  name: { textAlign: 'center' },
});
