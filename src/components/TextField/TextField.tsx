import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { AppTextInput, useInputFocus, type AppTextInputProps } from '../AppTextInput';
import { Field, type FieldProps } from '../Field';

export interface TextFieldProps
  extends Omit<AppTextInputProps, 'style'>, Pick<FieldProps, 'label' | 'isLabelHidden' | 'error'> {
  /** Fixed text before the input, such as a currency symbol. */
  prefix?: string;
  /** Applies to the whole field, as does `onLayout`. */
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  prefix,
  style,
  onLayout,
  ...inputProps
}: TextFieldProps) {
  const { isFocused, focusHandlers } = useInputFocus(inputProps);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      isFocused={isFocused}
      style={style}
      onLayout={onLayout}
    >
      {prefix ? (
        <AppText variant="bodyMedium" color="textTertiary">
          {prefix}
        </AppText>
      ) : null}
      <AppTextInput
        aria-label={label}
        {...inputProps}
        {...focusHandlers}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget },
  multiline: {
    minHeight: 68,
    // Longer text scrolls, so that the label and the error fit on the screen together.
    maxHeight: 224,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
