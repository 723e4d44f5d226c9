import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../theme';
import { useBottomInset } from '../Screen';

export type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** A screen's scrolling body, with margins and card gaps. It keeps the focused input visible. */
export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: ScreenScrollViewProps) {
  const paddingBottom = useBottomInset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.control}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.screenMargin },
});
