import { useEffect, useRef } from 'react';

import { useDoubleTapGuard } from '../../components/DoubleTapGuard';

const DOUBLE_TAP_INTERVAL_MS = 250;

/**
 * Returns `GuardedPressable` props that call `onDoubleTap` when a second press starts within the
 * interval after the first one ends, and otherwise call `onSingleTap` when the interval expires.
 */
export function useDoubleTap(onSingleTap: () => void, onDoubleTap: () => void) {
  const runGuardedAction = useDoubleTapGuard();
  const singleTapTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isSecondPressRef = useRef(false);

  useEffect(() => () => clearTimeout(singleTapTimerRef.current), []);

  /** Returns whether a single tap was pending. */
  function cancelSingleTap(): boolean {
    const wasPending = singleTapTimerRef.current !== undefined;
    clearTimeout(singleTapTimerRef.current);
    singleTapTimerRef.current = undefined;
    return wasPending;
  }

  function handlePressIn() {
    isSecondPressRef.current = cancelSingleTap();
  }

  function handlePress() {
    // A keyboard or a screen reader sends onPress without onPressIn.
    const isDoubleTap = cancelSingleTap() || isSecondPressRef.current;
    isSecondPressRef.current = false;
    if (isDoubleTap) {
      runGuardedAction(onDoubleTap);
      return;
    }
    singleTapTimerRef.current = setTimeout(() => {
      singleTapTimerRef.current = undefined;
      runGuardedAction(onSingleTap);
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  return { isRepeatable: true, onPressIn: handlePressIn, onPress: handlePress };
}
