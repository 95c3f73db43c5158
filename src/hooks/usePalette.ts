import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/look';
import { usePreferencesStore } from '@/store/preferencesStore';

/** Whatever stands on the brand colour takes its palette, whichever the theme. */
export const IsOnBrand = createContext(false);

export function usePalette() {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  if (use(IsOnBrand)) return PALETTES.brand;
  return PALETTES[appearance === 'system' ? system : appearance];
}
