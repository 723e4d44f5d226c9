import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadows, spacing, useTheme } from '../../theme';

export interface CardProps extends ViewProps {
  /** Pass `false` for content that reaches the edges, such as rows or a banner. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadows.card, overflow: 'hidden' },
  padded: { padding: spacing.cardPadding },
});
