import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { opacity, sizes, spacing, useTheme, type ColorName, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { GuardedPressable } from '../DoubleTapGuard';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Precedes `subtitle`, in the accent color. */
  subtitlePrefix?: string;
  /** Truncates `title` and `subtitle`. Use it only where `onPress` shows their full text. */
  maxLineCount?: number;
  /** Shown after the title, or below it when both do not fit on one line. */
  value?: ReactNode;
  icon?: IconName;
  /** Puts `icon` on a tile of this tone. */
  tone?: Tone;
  /** The color of the title and of a plain `icon`. */
  color?: ColorName;
  leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area. */
  trailing?: ReactNode;
  /** Buttons after the pressable area, so that screen readers reach them separately. */
  actions?: ReactNode;
  /** Defaults to true for a pressable row without `trailing` or `actions`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** The default accessible label of a pressable row is "title, subtitle, value". */
export function Row({
  title,
  subtitle,
  subtitlePrefix,
  maxLineCount,
  value,
  icon,
  tone,
  color,
  leading,
  trailing,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !actions,
  isDisabled = false,
  ...accessibilityProps
}: RowProps) {
  const { colors } = useTheme();
  const valueText = typeof value === 'string' ? value : undefined;
  const bodyStyle = [
    styles.body,
    Boolean(actions) && styles.bodyBeforeActions,
    isDisabled && styles.disabled,
  ];

  const content = (
    <>
      {icon && !tone && <Icon name={icon} color={color ?? 'textSecondary'} />}
      {icon && tone && (
        <View style={styles.leading}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" color={color} numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textTertiary" numberOfLines={maxLineCount}>
              {subtitlePrefix ? (
                <>
                  <AppText variant="captionStrong" color="accentText">
                    {subtitlePrefix}
                  </AppText>
                  {' · '}
                </>
              ) : null}
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {valueText !== undefined ? (
          <AppText variant="value" color="textTertiary" style={styles.value}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <GuardedPressable
          role="button"
          aria-label={compact([title, subtitlePrefix, subtitle, valueText]).join(', ')}
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            bodyStyle,
            pressed && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          {content}
        </GuardedPressable>
      ) : (
        <View {...accessibilityProps} style={bodyStyle}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 9,
  },
  bodyBeforeActions: { paddingRight: 0 },
  leading: { paddingVertical: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
  trailing: { maxWidth: '50%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  disabled: { opacity: opacity.disabled },
});
