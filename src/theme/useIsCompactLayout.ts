import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 350;

/** True when a line holds little text, because the screen is narrow or the text is large. */
export function useIsCompactLayout(): boolean {
  return useSafeAreaFrame().width / useFontScale() < MIN_REGULAR_WIDTH;
}
