import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '@/theme/tokens';
import { ListCell } from './ListCell';
import { bodyProps } from './ScrollBody';

const Separator = () => <View style={styles.separator} />;

/** A screen's body of cards, of which only those near the screen are drawn. */
export function CardList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      {...bodyProps}
      // No `gap`: when the edge of its window falls between two cells, the list draws every row.
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      CellRendererComponent={ListCell}
      ListHeaderComponentStyle={styles.header}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.sm, paddingBottom: space.md },
  separator: { height: space.md },
});
