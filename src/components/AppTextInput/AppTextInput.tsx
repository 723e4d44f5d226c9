import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. The field around it draws the border and the focus ring. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textTertiary}
      {...inputProps}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
