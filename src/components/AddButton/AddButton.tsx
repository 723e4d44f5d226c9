import { StyleSheet } from 'react-native';

import { radius, shadows, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { PressableSurface } from '../PressableSurface';
import { useBottomInset } from '../Screen';

export interface AddButtonProps {
  /** The accessible label. It is not displayed. */
  label: string;
  onPress: () => void;
}

/** The "+" that floats at the bottom right of a `Screen`. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const { colors } = useTheme();
  const bottom = useBottomInset();

  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, backgroundColor: colors.accent }]}
    >
      <Icon name="plus" size={28} color="onAccent" />
    </PressableSurface>
  );
}

/** Returns the distance from the screen's bottom edge at which content clears an `AddButton`. */
export function useAddButtonInset(): number {
  return useBottomInset() + sizes.addButton + spacing.md;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screenMargin,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.addButton,
    boxShadow: shadows.floating,
  },
});
