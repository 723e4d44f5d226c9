import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { SectionLabel } from '../SectionLabel';

export interface SectionProps extends ViewProps {
  label: string;
  /** Shown at the end of the label's line. */
  trailing?: ReactNode;
  /** An explanation below the content. */
  footnote?: string;
}

export function Section({
  label,
  trailing,
  footnote,
  style,
  children,
  ...viewProps
}: SectionProps) {
  return (
    <View {...viewProps} style={[styles.section, style]}>
      <SectionLabel label={label} trailing={trailing} />
      {children}
      {footnote ? (
        <AppText variant="caption" color="textTertiary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the card gap of ScreenScrollView, sections are spacing.lg apart.
  section: { gap: spacing.sm, paddingTop: spacing.lg - spacing.cardGap },
  footnote: { paddingHorizontal: spacing.xs },
});
