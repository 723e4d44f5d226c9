import { StyleSheet, View } from 'react-native';

import { opacity, radius, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';

export interface PeriodGridProps {
  /** Month numbers or years. */
  values: readonly number[];
  selectedValue: number;
  formatLabel: (value: number) => string;
  isAvailable: (value: number) => boolean;
  onSelect: (value: number) => void;
}

/** A page of months or years to jump to. */
export function PeriodGrid({
  values,
  selectedValue,
  formatLabel,
  isAvailable,
  onSelect,
}: PeriodGridProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.grid}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        const isDisabled = !isAvailable(value);
        return (
          <PressableSurface
            key={value}
            aria-label={formatLabel(value)}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={[
              styles.cell,
              isSelected && { backgroundColor: colors.accent },
              isDisabled && styles.disabled,
            ]}
          >
            <AppText
              variant="bodyMedium"
              color={isSelected ? 'onAccent' : 'textPrimary'}
              align="center"
            >
              {formatLabel(value)}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', minHeight: 60, justifyContent: 'center', borderRadius: radius.input },
  disabled: { opacity: opacity.disabled },
});
