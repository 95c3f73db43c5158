import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useWasSeen } from './useWasSeen';

/** Goes from 0 to 1 once, for whatever makes an entrance. Under reduced motion it starts at 1. */
export function useEntrance(duration: number, delay = 0) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const wasSeen = useWasSeen();
  useEffect(() => {
    if (wasSeen) progress.set(withDelay(delay, withTiming(1, { duration })));
  }, [wasSeen, progress, delay, duration]);
  return progress;
}
