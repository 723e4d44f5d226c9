import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion, radius, shadows, sizes, spacing, useTheme } from '../../theme';
import { useAddButtonInset } from '../AddButton';
import { AppText, useAnnouncement } from '../AppText';
import { InlineAction } from '../InlineAction';
import { useKeyboardHeight } from '../Screen';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarContent {
  message: string;
  action?: SnackbarAction;
  /** Precedes `action`. The two have their own line below the message. */
  secondaryAction?: SnackbarAction;
}

interface SnackbarProps extends SnackbarContent {
  onDismiss: () => void;
}

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export function Snackbar({ message, action, secondaryAction, onDismiss }: SnackbarProps) {
  const { colors } = useTheme();
  const bottom = Math.max(useAddButtonInset(), useKeyboardHeight() + spacing.md);
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onDismiss, timeoutMs);
    return () => clearTimeout(timer);
  }, [onDismiss, timeoutMs]);

  function handleActionPress({ onPress }: SnackbarAction) {
    onDismiss();
    onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.entranceMs)}
      style={[styles.snackbar, { bottom, backgroundColor: colors.inverseSurface }]}
    >
      <AppText
        role="status"
        variant="value"
        color="onInverseSurface"
        style={[styles.message, secondaryAction ? styles.fullLine : styles.sharedLine]}
      >
        {message}
      </AppText>
      {compact([secondaryAction, action]).map(shownAction => (
        <InlineAction
          key={shownAction.label}
          label={shownAction.label}
          color="inverseAccent"
          isBelowMessage={secondaryAction !== undefined}
          onPress={() => handleActionPress(shownAction)}
        />
      ))}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { padding: spacing.md, pointerEvents: 'none' },
  sharedLine: { flex: 1 },
  fullLine: { width: '100%', paddingBottom: 0 },
});
