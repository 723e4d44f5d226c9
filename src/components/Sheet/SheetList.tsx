import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '../../theme';
import { Divider } from '../Divider';
import { useBottomInset } from '../Screen';

export type SheetListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'renderItem'
  | 'initialNumToRender'
  | 'onEndReached'
  | 'ListEmptyComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
>;

/** The virtualized rows of a sheet with `hasList`. */
export function SheetList<Item>(listProps: SheetListProps<Item>) {
  const paddingBottom = useBottomInset();

  return (
    <BottomSheetFlatList
      {...listProps}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs },
});
