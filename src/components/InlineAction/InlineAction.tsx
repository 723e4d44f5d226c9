import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';

export interface InlineActionProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

/** A text button beside a message, as in a notice or a snackbar. */
export function InlineAction({
  label,
  onPress,
  color = 'accentText',
  'aria-label': ariaLabel = label,
}: InlineActionProps) {
  return (
    <PressableSurface aria-label={ariaLabel} onPress={() => onPress()} style={styles.action}>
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
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
