import { useReducedMotion } from 'react-native-reanimated';

/** Returns a Reanimated style that eases changes of `property`, or none under Reduce Motion. */
export function useTransitionStyle(property: 'transform' | 'left' | 'opacity', durationMs: number) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return null;
  }
  return {
    transitionProperty: property,
    transitionDuration: durationMs,
    transitionTimingFunction: 'ease-out',
  } as const;
}
