/**
 * react-native-web ignores `submitBehavior="submit"` and blurs every input after Return. This
 * restores the focus of an input whose submit handler cleared it for the next entry, such as a tag.
 */
export function keepFocusAfterSubmit(): void {
  function handleKeyDown({ key, shiftKey, isComposing, target }: KeyboardEvent): void {
    const isSubmit = key === 'Enter' && !shiftKey && !isComposing;
    if (!isSubmit || !(target instanceof HTMLInputElement) || target.value === '') {
      return;
    }
    const restoreFocus = () => {
      if (target.value === '') {
        target.focus();
      }
    };
    // The microtask runs after React has handled the blur.
    target.addEventListener('blur', () => queueMicrotask(restoreFocus), { once: true });
  }

  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
