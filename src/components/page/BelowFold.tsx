import type { ReactNode } from 'react';
import { useHasHadTurn } from '@/hooks/useHasHadTurn';

/** Mounts in the background, so that the first screenful is painted without waiting for it. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useHasHadTurn() && children;
}
