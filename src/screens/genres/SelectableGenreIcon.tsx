import { StyleSheet, View } from 'react-native';

import { GenreIcon, type GenreIconProps } from '../../components/GenreIcon';
import { radius, spacing, useTheme } from '../../theme';

export interface SelectableGenreIconProps extends GenreIconProps {
  isSelected: boolean;
}

/** The selection ring adds 8 to `size`, whether or not it is visible. */
export function SelectableGenreIcon({ isSelected, ...iconProps }: SelectableGenreIconProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
      <GenreIcon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderRadius: radius.tile + spacing.xs,
    borderColor: 'transparent',
  },
});
