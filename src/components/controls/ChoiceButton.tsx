import { StyleSheet } from 'react-native';
import { GAP, WELL_RADIUS } from '@/constants/look';
import { useWellColour } from '@/hooks/useWellColour';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable } from './Tappable';

interface ChoiceButtonProps {
  label: string;
  value?: string;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function ChoiceButton({ label, value, placeholder = '', onPress }: ChoiceButtonProps) {
  const backgroundColor = useWellColour();
  return (
    <Tappable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[styles.well, { backgroundColor }]}
    >
      <Words tone={value ? 'text' : 'muted'} style={styles.value}>
        {value ?? placeholder}
      </Words>
      <Icon name="chevron-down" size={18} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    padding: GAP,
    borderRadius: WELL_RADIUS,
  },
  value: { flex: 1, fontSize: 16 },
});
