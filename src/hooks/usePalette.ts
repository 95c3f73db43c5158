import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/look';
import { usePreferencesStore } from '@/store/preferencesStore';

/** The theme's colours, or the brand's for whatever stands on the brand colour. */
export const InPalette = createContext<(typeof PALETTES)[keyof typeof PALETTES]>(PALETTES.dark);

export const usePalette = () => use(InPalette);

/** For the root alone, so that a screen's hundreds of texts do not each listen to the system. */
export function useChosenPalette() {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return PALETTES[appearance === 'system' ? system : appearance];
}
