export { Screen, type ScreenProps } from './Screen';
export { useBottomInset } from './useBottomInset';
export { useKeyboardHeight } from './useKeyboardHeight';
