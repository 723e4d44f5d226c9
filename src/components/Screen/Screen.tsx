import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme, type ColorName } from '../../theme';

export interface ScreenProps {
  background?: ColorName;
  /** Lets content such as a map extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/**
 * The root of a screen. It applies the top and side insets. Content scrolls under the bottom
 * inset, which `ScreenScrollView`, `ActionBar` or `useBottomInset` applies.
 */
export function Screen({ background = 'background', isFullBleed = false, children }: ScreenProps) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors[background] },
        !isFullBleed && { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
