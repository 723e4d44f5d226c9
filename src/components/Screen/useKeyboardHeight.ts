import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the keyboard covers, which is 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(state => (state.isVisible ? state.height : 0));
}
