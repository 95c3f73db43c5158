import { FlashList } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP, MARGIN } from '@/constants/look';
import { useIsWide } from '@/hooks/useIsWide';
import type { Paged } from '@/hooks/usePages';
import { usePalette } from '@/hooks/usePalette';
import { useWasSeen } from '@/hooks/useWasSeen';
import { Words } from '../basics/Words';
import { PillButton } from '../controls/PillButton';
import { Page, useMeasure, type PageProps } from './Page';
import { useScrolling } from './useScrolling';
import { WhenLoaded } from './WhenLoaded';

const ROW_GAP = 8;
const DRAW_DISTANCE = 250;
/** About a screenful. The list lays itself out again after each batch. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

interface ListPageProps<Item> extends Omit<PageProps, 'children'> {
  loaded: Paged<{ items: Item[] }>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Scrolls with the list, above it. */
  lead?: ReactNode;
  /** Shown where the answer has no items. */
  empty: ReactNode;
}

function ListEnd({ loaded: { hasMore, failure, loadMore } }: { loaded: Paged<unknown> }) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  if (!hasMore) return null;
  return (
    <View style={styles.end}>
      {failure === null && <ActivityIndicator aria-label={t('loading')} color={accent} />}
      {failure === 'offline' && <Words tone="muted">{t('connectForMore')}</Words>}
      {failure !== null && failure !== 'offline' && (
        <PillButton kind="quiet" label={t('loadMore')} onPress={loadMore} />
      )}
    </View>
  );
}

/** A page of rows that loads more as it is scrolled, in two columns on a wide screen. */
export function ListPage<Item>({ keyOf, renderRow, lead, empty, ...page }: ListPageProps<Item>) {
  const { loaded, isSingleColumn } = page;
  const navigation = useNavigation();
  const measure = useMeasure(isSingleColumn);
  const columns = useIsWide() && !isSingleColumn ? 2 : 1;
  // No tap can interrupt the laying out of rows, so a tab that is drawn ahead has only those in view.
  const drawDistance = useWasSeen() ? DRAW_DISTANCE : 0;
  const { refreshControl, paddingBottom } = useScrolling(page);
  return (
    <Page {...page}>
      <View style={[measure, styles.list]}>
        <FlashList
          // Another filter is another list, which starts at its top.
          key={loaded.listKey}
          tabIndex={0}
          data={loaded.data?.items}
          keyExtractor={keyOf}
          numColumns={columns}
          overrideProps={FIRST_DRAW}
          drawDistance={drawDistance}
          renderItem={({ item, index }) => <View style={styles.cell}>{renderRow(item, index)}</View>}
          ListHeaderComponent={lead ? <View style={[styles.cell, styles.lead]}>{lead}</View> : null}
          ListEmptyComponent={
            <View style={styles.cell}>
              <WhenLoaded loaded={loaded} skeleton="rows">
                {() => empty}
              </WhenLoaded>
            </View>
          }
          ListFooterComponent={<ListEnd loaded={loaded} />}
          // A list that is out of view may measure nothing, and would then be at its end for ever.
          onEndReached={() => navigation.isFocused() && loaded.loadMore()}
          onEndReachedThreshold={1.5}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom, paddingHorizontal: MARGIN - ROW_GAP / 2 }}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: 0 },
  cell: { paddingHorizontal: ROW_GAP / 2, paddingBottom: ROW_GAP },
  lead: { gap: GAP, paddingBottom: GAP },
  end: { alignItems: 'center', padding: MARGIN },
});
