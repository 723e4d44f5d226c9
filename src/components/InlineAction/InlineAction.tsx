import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';

export interface InlineActionProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Whether the message has its own line, so that the label can take any width. */
  isBelowMessage?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

/** A text button beside a message, as in a notice or a snackbar. */
export function InlineAction({
  label,
  onPress,
  color = 'accentText',
  isBelowMessage,
  'aria-label': ariaLabel = label,
}: InlineActionProps) {
  return (
    <PressableSurface
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={[styles.action, !isBelowMessage && styles.besideMessage]}
    >
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  besideMessage: { maxWidth: '45%' },
});
