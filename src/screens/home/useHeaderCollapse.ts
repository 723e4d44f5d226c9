import { useState } from 'react';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';
import { updateScrollDirection, type ScrollDirection } from './scrollDirection';

/** In `auto`, the header collapses while the list scrolls down and expands while it scrolls up. */
export type HeaderMode = 'auto' | 'expanded' | 'collapsed';

export type HeaderCollapse = ReturnType<typeof useHeaderCollapse>;

const TIMING = { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) };

/**
 * Connects `CollapsingHeader` to a list, which writes `scrollOffset` on the UI thread. The list
 * extends `collapsibleHeight` under the header, so a collapse changes no row's position.
 */
export function useHeaderCollapse(mode: HeaderMode) {
  const [titleHeight, setTitleHeight] = useState(0);
  const [filtersHeight, setFiltersHeight] = useState(0);
  const collapsibleHeight = titleHeight + filtersHeight;
  const scrollOffset = useSharedValue(0);
  const direction = useSharedValue<ScrollDirection>({ isDownward: false, extremeOffset: 0 });
  const progress = useSharedValue(0);

  useAnimatedReaction(
    () => scrollOffset.get(),
    offset => {
      direction.set(
        mode === 'auto'
          ? updateScrollDirection(direction.get(), offset)
          : { isDownward: mode === 'collapsed', extremeOffset: offset },
      );
    },
  );

  useAnimatedReaction(
    () => direction.get().isDownward,
    (isDownward, wasDownward) => {
      if (isDownward !== wasDownward) {
        progress.set(withTiming(isDownward ? 1 : 0, TIMING));
      }
    },
  );

  // The header moves no farther than the list has, or a gap would open between them.
  const hiddenHeight = useDerivedValue(() =>
    clamp(scrollOffset.get(), 0, progress.get() * collapsibleHeight),
  );

  return {
    scrollOffset,
    hiddenHeight,
    titleHeight,
    collapsibleHeight,
    setTitleHeight,
    setFiltersHeight,
    expandHeader: () => direction.set({ isDownward: false, extremeOffset: scrollOffset.get() }),
  };
}
