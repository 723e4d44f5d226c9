import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { opacity, radius, sizes, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { GuardedPressable } from '../DoubleTapGuard';
import { ListDot } from './ListDot';

export interface DayMarker {
  hasWent: boolean;
  hasWant: boolean;
}

export interface DayCellProps {
  date: LocalDate;
  dayNumber: number;
  marker: DayMarker | undefined;
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

export function DayCell({
  date,
  dayNumber,
  marker,
  isSelected,
  isToday,
  isDisabled,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFullDate } = useFormatter();
  const unselectedColor = isToday ? 'accentText' : 'textPrimary';
  const dotColor = isSelected ? 'onAccent' : 'accent';
  const labelParts = [
    formatFullDate(date),
    isToday && t('today'),
    marker?.hasWent && t('list.went'),
    marker?.hasWant && t('list.want'),
  ];

  return (
    <GuardedPressable
      role="button"
      aria-label={compact(labelParts).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [
        styles.cell,
        (isToday || pressed) && { backgroundColor: colors.accentContainer },
        isSelected && { backgroundColor: colors.accent },
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant={isSelected || isToday ? 'bodyStrong' : 'bodyMedium'}
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {dayNumber}
      </AppText>
      <View style={styles.dots}>
        {marker?.hasWent && <ListDot list="went" color={dotColor} />}
        {marker?.hasWant && <ListDot list="want" color={dotColor} />}
      </View>
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.tile,
  },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 3 },
  disabled: { opacity: opacity.disabled },
});
