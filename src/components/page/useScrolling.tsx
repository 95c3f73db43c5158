import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MARGIN } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import type { PageProps } from './Page';

/** What a scrolling page and a list have in common: pulling to refresh, and staying clear of the home bar. */
export function useScrolling({ loaded, isTab, footer }: PageProps) {
  const { accent, card } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [isPulled, setPulled] = useState(false);

  function handleRefresh() {
    setPulled(true);
    void loaded?.refresh().finally(() => setPulled(false));
  }
  const refreshControl = loaded && (
    <RefreshControl
      refreshing={isPulled && loaded.failure !== 'offline'}
      onRefresh={handleRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
  return { refreshControl, paddingBottom: MARGIN + (isTab || footer ? 0 : bottom) };
}
