import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { motion, opacity, useTransitionStyle } from '../../theme';
import { GuardedPressable, type GuardedPressableProps } from '../DoubleTapGuard';

export interface PressableSurfaceProps extends Omit<GuardedPressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(GuardedPressable);

/** A control with the button role that dims and shrinks. Under Reduce Motion it only dims. */
export function PressableSurface({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableSurfaceProps) {
  const [isPressed, setIsPressed] = useState(false);
  const transition = useTransitionStyle('transform', motion.pressMs);
  const scale = isPressed && transition ? motion.pressScale : 1;

  function handlePressIn(event: GestureResponderEvent) {
    setIsPressed(true);
    onPressIn?.(event);
  }

  function handlePressOut(event: GestureResponderEvent) {
    setIsPressed(false);
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[{ transform: [{ scale }] }, transition, style, isPressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
});
