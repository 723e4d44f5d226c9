import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { AppText, useAnnouncement } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { InlineAction, type InlineActionProps } from '../InlineAction';

export type NoticeVariant = 'info' | 'warning' | 'error';

export interface NoticeProps {
  message: string;
  variant?: NoticeVariant;
  /** Overrides the icon of `variant`. */
  icon?: IconName;
  action?: Omit<InlineActionProps, 'color'>;
  /** Shows a close cross. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

const VARIANTS: Record<NoticeVariant, { fill: ColorName; content: ColorName; icon: IconName }> = {
  info: { fill: 'accentContainer', content: 'accentText', icon: 'information-outline' },
  warning: { fill: 'warningContainer', content: 'warning', icon: 'alert-outline' },
  error: { fill: 'errorContainer', content: 'error', icon: 'alert-circle-outline' },
};

/** An inline message. The message of the `error` variant is announced as an alert. */
export function Notice({
  message,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
  onDismiss,
  style,
}: NoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={18} color={content} />
      <AppText
        role={isError ? 'alert' : undefined}

        variant="captionMedium"
        color={content}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <InlineAction {...action} color={content} />}
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          color={content}
          label={t('close')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.xs,
    borderRadius: radius.input,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
