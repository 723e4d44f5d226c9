import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';

const Context = createContext(true);

/** Wraps each screen of the root stack. */
export function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <Context value={useIsFocused()}>{children}</Context>;
}

/** Unlike `useIsFocused`, it also works outside the navigator, as in a sheet, where it is true. */
export function useIsScreenFocused(): boolean {
  return useContext(Context);
}
