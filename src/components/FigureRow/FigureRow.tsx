import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompactLayout, useTheme, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

export interface FigureRowProps {
  figures: readonly Figure[];
}

/** A card of figures, each labelled "label, value". A figure too wide for its line wraps whole. */
export function FigureRow({ figures }: FigureRowProps) {
  const { colors } = useTheme();
  const valueVariant = useIsCompactLayout() ? 'cardTitle' : 'heading';

  return (
    <Card isPadded={false}>
      <View style={styles.grid}>
        {figures.map(({ label, value, color }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${value}`}
            style={[styles.figure, { borderColor: colors.border }]}
          >
            <AppText variant={valueVariant} color={color} align="center">
              {value}
            </AppText>
            <AppText variant="mono" color="textTertiary" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins move the outer borders out of the card, which leaves only the dividers.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1, marginTop: -1 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '33%',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.cardPadding,
    borderLeftWidth: 1,
    borderTopWidth: 1,
  },
  label: { textTransform: 'lowercase' },
});
