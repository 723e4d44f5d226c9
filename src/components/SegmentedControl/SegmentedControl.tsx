import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { motion, radius, shadows, sizes, spacing, useTheme, useTransitionStyle } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PressableSurface } from '../PressableSurface';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SegmentedControlProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** The segments of a `tablist` (the default) are tabs; those of a `radiogroup` are radios. */
  role?: 'tablist' | 'radiogroup';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tablist',
  'aria-label': ariaLabel,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const transition = useTransitionStyle('left', motion.controlMs);
  const widthPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);

  function renderSegment(option: SegmentOption<Value>) {
    const isSelected = option.value === value;
    const color = isSelected ? 'accentText' : 'textSecondary';
    const roleProps =
      role === 'tablist'
        ? ({ role: 'tab', 'aria-selected': isSelected } as const)
        : ({ role: 'radio', 'aria-checked': isSelected } as const);

    return (
      <PressableSurface
        key={option.value}
        {...roleProps}
        aria-label={option.label}
        onPress={() => onChange(option.value)}
        style={styles.segment}
      >
        {option.icon && <Icon name={option.icon} size={17} color={color} />}
        <AppText variant="label" color={color} align="center" style={styles.label}>
          {option.label}
        </AppText>
      </PressableSurface>
    );
  }

  return (
    <View
      role={role}
      aria-label={ariaLabel}
      style={[styles.track, { backgroundColor: colors.controlTrack }, style]}
    >
      {value !== null && (
        <View style={styles.thumbBounds}>
          <Animated.View
            style={[
              styles.thumb,
              transition,
              {
                left: `${selectedIndex * widthPercent}%`,
                width: `${widthPercent}%`,
                backgroundColor: colors.surface,
              },
            ]}
          />
        </View>
      )}
      {options.map(renderSegment)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.pill },
  thumbBounds: { position: 'absolute', inset: spacing.xs },
  thumb: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.pill,
    boxShadow: shadows.card,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
});
