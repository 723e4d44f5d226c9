export interface ScrollDirection {
  isDownward: boolean;
  /** The farthest scroll offset reached in the current direction. */
  extremeOffset: number;
}

/** A shorter movement against the current direction is jitter of the finger. */
const MIN_REVERSAL_DISTANCE = 12;

export function updateScrollDirection(direction: ScrollDirection, offset: number): ScrollDirection {
  'worklet';
  const { isDownward, extremeOffset } = direction;
  const reversalDistance = isDownward ? extremeOffset - offset : offset - extremeOffset;
  if (reversalDistance >= MIN_REVERSAL_DISTANCE) {
    return { isDownward: !isDownward, extremeOffset: offset };
  }
  return reversalDistance > 0 ? direction : { isDownward, extremeOffset: offset };
}
