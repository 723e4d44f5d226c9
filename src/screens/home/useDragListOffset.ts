import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';

type ListValues = Record<'scrollOffset' | 'scrollViewSize' | 'containerSize', SharedValue<number>>;

/**
 * Returns the `onAnimValInit` handler of a `DraggableFlatList`, which accepts no `onScroll`. The
 * list's offset is then copied to `targetOffset`, without the overscroll at its end.
 */
export function useDragListOffset(targetOffset: SharedValue<number>): (values: ListValues) => void {
  const [{ scrollOffset, scrollViewSize, containerSize }, setValues] = useState<
    Partial<ListValues>
  >({});

  useAnimatedReaction(
    () => scrollOffset?.get() ?? 0,
    offset => {
      if (scrollViewSize && containerSize) {
        targetOffset.set(Math.min(offset, scrollViewSize.get() - containerSize.get()));
      }
    },
  );

  return setValues;
}
