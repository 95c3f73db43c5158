import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/basics/Card';
import { Icon } from '@/components/basics/Icon';
import { Words } from '@/components/basics/Words';
import { Tappable } from '@/components/controls/Tappable';
import { BigFigure } from '@/components/figures/BigFigure';
import { useFormats } from '@/hooks/useFormats';
import { usagesLink } from '@/utils/usageScope';
import type { SongDetail } from '@domain/calls/songs';

const FIGURE_SIZE = 32;

export function EarningsToDate({ song: { id, title, status, earnings } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (status !== 'registered' && earnings.length === 0) return null;
  return (
    <Card heading={t('earningsToDate')}>
      {earnings.length === 0 && <Words tone="muted">{t('noEarningsYet')}</Words>}
      {earnings.map(({ currency, amountCents }) => (
        <Tappable
          key={currency}
          onPress={() => router.push(usagesLink({ songId: id, title, currency }))}
          style={styles.line}
        >
          <View style={styles.figure}>
            <BigFigure size={FIGURE_SIZE} text={formats.money(amountCents, currency)} />
            <Words variant="small" tone="muted">
              {t('seeEveryUsage')}
            </Words>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { flex: 1 },
});
