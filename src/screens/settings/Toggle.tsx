import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Tappable, type TappableProps } from '@/components/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';

const KNOB = 22;
const TRAVEL = 20;
const SLIDE_MS = 150;

export function Toggle({ label, isOn, ...tappable }: TappableProps & { label: string; isOn: boolean }) {
  const { accent, onAccent, muted, well } = usePalette();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: SLIDE_MS }) }],
  }));
  return (
    <Tappable role="switch" aria-label={label} aria-checked={isOn} {...tappable}>
      <View
        style={[styles.track, { backgroundColor: isOn ? accent : well, borderColor: isOn ? accent : muted }]}
      >
        <Animated.View style={[styles.knob, { backgroundColor: isOn ? onAccent : muted }, sliding]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, paddingRight: TRAVEL + 2, borderWidth: 2, borderRadius: KNOB },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB },
});
