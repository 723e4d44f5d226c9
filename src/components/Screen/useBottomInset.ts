import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** Returns the bottom padding that clears the home indicator or the navigation bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.screenMargin);
}
