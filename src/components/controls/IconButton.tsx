import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'text',
  isBusy = false,
  style,
  ...tappable
}: IconButtonProps) {
  const color = usePalette()[tone];
  return (
    <Tappable aria-label={label} aria-busy={isBusy} {...tappable} style={[styles.button, style]}>
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} size={24} tone={tone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
