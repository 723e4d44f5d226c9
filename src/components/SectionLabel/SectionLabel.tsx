import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';

export interface SectionLabelProps {
  label: string;
  /** A string is set in the monospace font; an element is rendered as it is. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, trailing, style }: SectionLabelProps) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="sectionLabel" color="accentText">
        {label}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="mono" color="textTertiary">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
