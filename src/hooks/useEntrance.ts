import type { ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useWasSeen } from './useWasSeen';

type Keyframes = Record<'from' | 'to', Pick<ViewStyle, 'opacity' | 'transform'>>;

/** A style that brings an animated view in once it is seen. `to` is its own look, as under reduced motion. */
export function useEntrance(keyframes: Keyframes, duration: number, delay = 0) {
  const wasSeen = useWasSeen();
  if (useReducedMotion()) return null;
  if (!wasSeen) return keyframes.from;
  return {
    animationName: keyframes,
    animationDuration: duration,
    animationDelay: delay,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-in-out',
  } as const;
}
