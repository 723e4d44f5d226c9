import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion, radius, shadows, sizes, spacing, useTheme } from '../../theme';
import { useAddButtonInset } from '../AddButton';
import { AppText, useAnnouncement } from '../AppText';
import { InlineAction } from '../InlineAction';
import { useKeyboardHeight } from '../Screen';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarProps extends SnackbarContent {
  onDismiss: () => void;
}

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export function Snackbar({ message, action, onDismiss }: SnackbarProps) {
  const { colors } = useTheme();
  const bottom = Math.max(useAddButtonInset(), useKeyboardHeight() + spacing.md);
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onDismiss, timeoutMs);
    return () => clearTimeout(timer);
  }, [onDismiss, timeoutMs]);

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.entranceMs)}
      style={[styles.snackbar, { bottom, backgroundColor: colors.inverseSurface }]}
    >
      <AppText role="status" variant="value" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <InlineAction label={action.label} color="inverseAccent" onPress={handleActionPress} />
      )}
    </Animated.View>
  );
}

/** Returns the bottom padding with which a list's last row can scroll above a snackbar. */
export function useSnackbarInset(): number {
  return useAddButtonInset() + sizes.control + spacing.md;
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, padding: spacing.md, pointerEvents: 'none' },
});
