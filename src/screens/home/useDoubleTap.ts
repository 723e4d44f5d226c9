import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 250;

/**
 * Returns `Pressable` handlers that call `onDoubleTap` when a second press starts within the
 * interval after the first one ends, and otherwise call `onSingleTap` when the interval expires.
 */
export function useDoubleTap(onSingleTap: () => void, onDoubleTap: () => void) {
  const singleTapTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isSecondPress = useRef(false);

  useEffect(() => () => clearTimeout(singleTapTimer.current), []);

  /** Returns whether a single tap was pending. */
  function cancelSingleTap(): boolean {
    const wasPending = singleTapTimer.current !== undefined;
    clearTimeout(singleTapTimer.current);
    singleTapTimer.current = undefined;
    return wasPending;
  }

  function handlePressIn() {
    isSecondPress.current = cancelSingleTap();
  }

  function handlePress() {
    // A keyboard or a screen reader sends onPress without onPressIn.
    const isDoubleTap = cancelSingleTap() || isSecondPress.current;
    isSecondPress.current = false;
    if (isDoubleTap) {
      onDoubleTap();
      return;
    }
    singleTapTimer.current = setTimeout(() => {
      singleTapTimer.current = undefined;
      onSingleTap();
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  return { onPressIn: handlePressIn, onPress: handlePress };
}
