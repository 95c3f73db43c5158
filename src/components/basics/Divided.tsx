import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** Rows in a card, with a hairline between each two. */
export function Divided({ children }: { children: ReactNode }) {
  const backgroundColor = usePalette().well;
  return (
    <View style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={[styles.line, { backgroundColor }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows bring their own padding, which would otherwise add to the card's.
  rows: { marginVertical: -8 },
  line: { height: StyleSheet.hairlineWidth },
});
