// The virtualized list that every tab of the index and the search results use.
import type { Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { SCREEN_PADDING } from '../../Theme/metrics';

interface Props<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** Not a FlashList, which in a browser mounts every row while the reader covers this screen. */
export function IndexList<Item>(props: Props<Item>) {
  return (
    <FlatList
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
