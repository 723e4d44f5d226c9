import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Returns the height that a sheet reserves for the keyboard. It ignores the keyboard that the
 * sheet dismisses when it opens or closes, which would otherwise move the sheet in mid-animation.
 */
export function useSheetKeyboardHeight(isOpen: boolean): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isOpen]);

  return keyboardHeight;
}
