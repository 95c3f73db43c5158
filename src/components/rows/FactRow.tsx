import { StyleSheet, View } from 'react-native';
import { MARGIN } from '@/constants/look';
import { Words } from '../basics/Words';

interface FactRowProps {
  label: string;
  value: string;

  /** For a total. */
  isStrong?: boolean;
}

/** A label and its value. A value too long to stand beside the label goes below it. */
export function FactRow({ label, value, isStrong }: FactRowProps) {
  const variant = isStrong ? 'strong' : 'body';
  return (
    <View accessible style={styles.row}>
      <Words variant={variant} tone={isStrong ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Words>
      <Words variant={variant} tabular selectable style={styles.value}>
        {value}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: MARGIN, paddingVertical: 11 },
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
