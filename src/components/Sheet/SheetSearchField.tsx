import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { SearchField, type SearchFieldProps } from '../SearchField';

/** A `SearchField` with margins and a contrasting background, for a sheet with `hasList`. */
export function SheetSearchField({ style, ...fieldProps }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <SearchField
      {...fieldProps}
      style={[styles.field, { backgroundColor: colors.background }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.xs, boxShadow: 'none' },
});
