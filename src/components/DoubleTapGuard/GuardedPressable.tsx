// eslint-disable-next-line no-restricted-syntax -- This is the wrapper that the rule asks for.
import { Pressable, type PressableProps } from 'react-native';

import { useDoubleTapGuard } from './DoubleTapGuard';

export interface GuardedPressableProps extends PressableProps {
  /** Accepts each tap of a quick series. For a control that does not move, such as a stepper. */
  isRepeatable?: boolean;
}

/** A `Pressable` on which a double tap counts as one press. Every control is built on it. */
export function GuardedPressable({
  isRepeatable = false,
  onPress,
  ...pressableProps
}: GuardedPressableProps) {
  const runGuardedAction = useDoubleTapGuard();
  return (
    <Pressable
      {...pressableProps}
      onPress={isRepeatable ? onPress : event => runGuardedAction(() => onPress?.(event))}
    />
  );
}
