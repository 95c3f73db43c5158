import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

/** Goes from 0 to 1 once, for whatever makes an entrance. Under reduced motion it starts at 1. */
export function useEntrance(duration: number, delay = 0) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withDelay(delay, withTiming(1, { duration }))), [progress, delay, duration]);
  return progress;
}
