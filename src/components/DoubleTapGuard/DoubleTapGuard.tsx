import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';

export interface DoubleTapGuardProps {
  children: ReactNode;
}

type TouchPoint = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

/** Calls `action` unless the latest touch is the second one of a double tap. */
type GuardedActionRunner = (action: () => void) => void;

export const GUARD_DURATION_MS = 500;
/** Half the side of the guarded square. It is less than the distance between two touch targets. */
const GUARD_RADIUS = 24;

const GuardContext = createContext<GuardedActionRunner>(action => action());

function isWithinGuardRadius(point: TouchPoint, center: TouchPoint): boolean {
  return (
    Math.abs(point.pageX - center.pageX) < GUARD_RADIUS &&
    Math.abs(point.pageY - center.pageY) < GUARD_RADIUS
  );
}

/**
 * Disables a small square around each tap for `GUARD_DURATION_MS`, so that a second tap neither
 * repeats the action nor reaches a view that has moved there. It must fill the root view.
 */
export function DoubleTapGuard({ children }: DoubleTapGuardProps) {
  const latestTouchRef = useRef<TouchPoint | null>(null);
  const guardedTouchRef = useRef<TouchPoint | null>(null);
  const [overlayCenter, setOverlayCenter] = useState<TouchPoint | null>(null);

  useEffect(() => {
    if (overlayCenter === null) {
      return undefined;
    }
    const timer = setTimeout(() => {
      guardedTouchRef.current = null;
      setOverlayCenter(null);
    }, GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [overlayCenter]);

  /** Returns false, which leaves the touch to its target. */
  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    latestTouchRef.current = { pageX, pageY };
    return false;
  }

  const runGuardedAction = useCallback<GuardedActionRunner>(action => {
    // A press from a keyboard or a screen reader has no touch.
    const touch = latestTouchRef.current;
    latestTouchRef.current = null;
    if (touch) {
      // A second touch gets here only if it started before the overlay was mounted.
      if (guardedTouchRef.current && isWithinGuardRadius(touch, guardedTouchRef.current)) {
        return;
      }
      guardedTouchRef.current = touch;
      setOverlayCenter(touch);
    }
    action();
  }, []);

  return (
    <GuardContext value={runGuardedAction}>
      <View
        testID="double-tap-guard"
        onStartShouldSetResponderCapture={recordTouch}
        style={styles.content}
      >
        {children}
      </View>
      {overlayCenter && (
        <View
          aria-hidden
          collapsable={false}
          testID="double-tap-overlay"
          style={[styles.overlay, { left: overlayCenter.pageX, top: overlayCenter.pageY }]}
        />
      )}
    </GuardContext>
  );
}

/** `GuardedPressable` calls this. Call it directly for an action that follows its press later. */
export function useDoubleTapGuard(): GuardedActionRunner {
  return useContext(GuardContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
    margin: -GUARD_RADIUS,
  },
});
