import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { motion, opacity, useTransitionStyle } from '../../theme';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A `Pressable` with the button role that dims and shrinks. Under Reduce Motion it only dims. */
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
