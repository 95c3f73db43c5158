import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/look';
import { Words } from '../basics/Words';
import { BigFigure } from '../figures/BigFigure';

const AMOUNT_SIZE = 44;

interface AmountHeroProps {
  /** The society's name for the payment or statement. */
  reference: string;
  amount: string;
  caption: string;
  badge?: ReactNode;
}

/** The top of a payment or a statement. */
export function AmountHero({ reference, amount, caption, badge }: AmountHeroProps) {
  return (
    <View style={styles.hero}>
      <Words variant="control" tone="muted" selectable>
        {reference}
      </Words>
      <BigFigure text={amount} size={AMOUNT_SIZE} />
      <View style={styles.line}>
        {badge}
        <Words tone="muted" style={styles.caption}>
          {caption}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: GAP },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  caption: { maxWidth: '100%' },
});
