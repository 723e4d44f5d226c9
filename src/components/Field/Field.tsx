import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';

export interface FieldProps extends ViewProps {
  /** Hidden from screen readers: the input inside carries the same text as its label. */
  label: string;
  /** For an input whose placeholder names the field. */
  isLabelHidden?: boolean;
  error?: string;
  isFocused: boolean;
}

/** The label, frame, focus ring and error around an input. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  isFocused,
  style,
  children,
  ...viewProps
}: FieldProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <View {...viewProps} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="sectionLabel" color="textTertiary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radius.input,
    borderWidth: 1.5,
  },
});
