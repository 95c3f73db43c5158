import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/look';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a role, a target big enough for a thumb, and a pressed state. */
export function Tappable({ role = 'button', style, onPress, ...pressable }: TappableProps) {
  function handlePress() {
    if (role === 'radio' || role === 'checkbox' || role === 'switch') void selectionAsync();
    onPress();
  }
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
