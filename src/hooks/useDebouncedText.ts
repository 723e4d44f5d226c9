import { useEffect, useState } from 'react';

export const DEBOUNCE_DELAY_MS = 150;

/** Returns `text` once it has been unchanged for `DEBOUNCE_DELAY_MS`. Empty text has no delay. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  if (text === '' && debouncedText !== '') {
    setDebouncedText('');
  }

  useEffect(() => {
    if (text === debouncedText) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, debouncedText]);

  return debouncedText;
}
