import type { ScrollViewProps } from 'react-native';

import { spacing } from '../../theme';
import { useBottomInset, useKeyboardHeight } from '../Screen';

/** Returns the margins of a `SearchScreen` list, which keep its last row above the keyboard. */
export function useSearchListProps() {
  const paddingBottom = Math.max(useBottomInset(), useKeyboardHeight() + spacing.md);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom },
  } satisfies ScrollViewProps;
}
