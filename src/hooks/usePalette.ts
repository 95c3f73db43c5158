import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/look';
import { usePreferencesStore } from '@/store/preferencesStore';

export function usePalette() {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return PALETTES[appearance === 'system' ? system : appearance];
}
