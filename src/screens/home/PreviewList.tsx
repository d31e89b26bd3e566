import type { ReactElement, Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
} from 'react-native';
import { MAX_CONTENT_WIDTH } from '../../theme/theme';

const CARD_GAP = 12;

interface PreviewListProps<Item> extends Omit<
  FlatListProps<Item>,
  'renderItem'
> {
  ref?: Ref<FlatList<Item>>;
  renderCard: (item: Item) => ReactElement;
}

/** A virtualised list of preview cards, in two columns on a wide window. */
export function PreviewList<Item>({
  renderCard,
  ...listProps
}: PreviewListProps<Item>): ReactElement {
  const hasTwoColumns = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const columnCount = hasTwoColumns ? 2 : 1;
  return (
    <FlatList
      // FlatList cannot change `numColumns` once it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={hasTwoColumns ? styles.row : undefined}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...listProps}
      renderItem={({ item }) => (
        <View style={[styles.cell, hasTwoColumns && styles.halfCell]}>
          {renderCard(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -CARD_GAP / 2 },
  cell: { paddingBottom: CARD_GAP },
  halfCell: { width: '50%', paddingHorizontal: CARD_GAP / 2 },
});
