export { DoubleTapGuard, GUARD_DURATION_MS, useDoubleTapGuard } from './DoubleTapGuard';
export { GuardedPressable, type GuardedPressableProps } from './GuardedPressable';
