import { ActivityIndicator, StyleSheet } from 'react-native';
import { PILL_RADIUS } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { useWellColour } from '@/hooks/useWellColour';
import { Icon, type IconName } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable, type TappableProps } from './Tappable';

const HEIGHT = 48;
const TONES = { main: 'onAccent', quiet: 'text', danger: 'loss' } as const;

interface PillButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof TONES;
  isBusy?: boolean;
}

export function PillButton({
  label,
  icon,
  kind = 'main',
  isBusy = false,
  style,
  ...tappable
}: PillButtonProps) {
  const palette = usePalette();
  const well = useWellColour();
  const tone = TONES[kind];
  const backgroundColor = kind === 'main' ? palette.accent : well;
  return (
    <Tappable aria-busy={isBusy} {...tappable} style={[styles.button, { backgroundColor }, style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Words variant="strong" tone={tone} style={styles.label}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
