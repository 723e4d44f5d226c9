import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface PhotoImageProps {
  uri: string;
  /** Without a label the photo is decorative and hidden from screen readers. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Explains the placeholder in words. A thumbnail has no room for them. */
  hasPlaceholderText?: boolean;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A photo, or a placeholder when the file at `uri` is missing or unreadable. */
export function PhotoImage({
  uri,
  label,
  resizeMode = 'cover',
  hasPlaceholderText = false,
  style,
}: PhotoImageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Storing the URI, not a flag, resets the failure when a list recycles the view.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = failedUri === uri;
  const hasLabel = label !== undefined;

  return (
    <View
      accessible={hasLabel}
      role="img"
      aria-hidden={!hasLabel}
      aria-label={hasFailed ? t('photoUnavailable') : label}
      style={[
        styles.frame,
        resizeMode === 'cover' && { backgroundColor: colors.controlTrack },
        style,
      ]}
    >
      {hasFailed ? (
        <>
          <Icon name="image-off-outline" size={26} color="textTertiary" />
          {hasPlaceholderText && (
            <AppText variant="caption" color="textSecondary">
              {t('photoUnavailable')}
            </AppText>
          )}
        </>
      ) : (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, overflow: 'hidden' },
});
