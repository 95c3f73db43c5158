import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: what it means is always in words beside it, or in its control's name. */
export function Icon({ name, size = 20, tone = 'accent' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
