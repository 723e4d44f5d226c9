export { AppTextInput, type AppTextInputProps } from './AppTextInput';
export { useInputFocus } from './useInputFocus';
