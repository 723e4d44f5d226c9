import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useSheetKeyboardHeight } from './useSheetKeyboardHeight';

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { height }));
}

function renderWithKeyboard() {
  jest
    .mocked(KeyboardEvents.addListener)
    .mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
    );
  const hook = renderHook(useSheetKeyboardHeight, { initialProps: true });
  emitKeyboardEvent('keyboardWillShow', 300);
  return hook;
}

test('returns the height of a keyboard that appears while the sheet is open', () => {
  expect(renderWithKeyboard().result.current).toBe(300);
});

test('returns 0 as soon as the keyboard starts to hide', () => {
  const { result } = renderWithKeyboard();

  emitKeyboardEvent('keyboardWillHide', 0);

  expect(result.current).toBe(0);
});

test('keeps the height while the sheet closes', () => {
  const { result, rerender } = renderWithKeyboard();

  rerender(false);
  emitKeyboardEvent('keyboardWillHide', 0);

  expect(result.current).toBe(300);
});
