import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Row, type RowProps } from '../rows/Row';

export function ChoiceMark({ isOn }: { isOn: boolean }) {
  return (
    <Icon name={isOn ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={isOn ? 'accent' : 'muted'} />
  );
}

/** One of several options: a radio button, or with `role="checkbox"` one that others can join. */
export function ChoiceRow({ isOn, role = 'radio', ...row }: RowProps & { isOn: boolean }) {
  return <Row {...row} role={role} aria-checked={isOn} trailing={<ChoiceMark isOn={isOn} />} />;
}

interface ChoiceListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => React.ReactElement;
  onEndReached?: () => void;
}

/** A long list that fills a tall sheet. */
export function ChoiceList<Item>({ items, keyOf, renderRow, onEndReached }: ChoiceListProps<Item>) {
  const { t } = useTranslation();
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <Words tone="muted" style={styles.none}>
          {t('nothingFound')}
        </Words>
      }
    />
  );
}

const styles = StyleSheet.create({
  none: { paddingVertical: 32, textAlign: 'center' },
});
