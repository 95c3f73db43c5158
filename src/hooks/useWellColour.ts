import { createContext, use } from 'react';
import { usePalette } from './usePalette';

export const IsOnCard = createContext(false);

/** The fill of a field, chip or badge. The light theme's well is the colour of its wash, so there it is white. */
export function useWellColour() {
  const { scheme, card, well } = usePalette();
  return scheme === 'light' && !use(IsOnCard) ? card : well;
}
