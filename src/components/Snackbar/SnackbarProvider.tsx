import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { Snackbar, type SnackbarContent } from './Snackbar';

export interface SnackbarController {
  /** Replaces the snackbar that is showing, if any. */
  showSnackbar: (content: SnackbarContent) => void;
  dismissSnackbar: () => void;
}

export interface SnackbarProviderProps {
  children: ReactNode;
}

const SnackbarContext = createContext<SnackbarController | null>(null);

export function SnackbarProvider({ children }: SnackbarProviderProps) {
  const [snackbar, setSnackbar] = useState<{ id: number; content: SnackbarContent } | null>(null);
  const nextIdRef = useRef(0);
  const dismissSnackbar = useCallback(() => setSnackbar(null), []);
  const controller = useMemo<SnackbarController>(
    () => ({
      showSnackbar: content => setSnackbar({ id: nextIdRef.current++, content }),
      dismissSnackbar,
    }),
    [dismissSnackbar],
  );

  return (
    <SnackbarContext value={controller}>
      {children}
      {snackbar && <Snackbar key={snackbar.id} {...snackbar.content} onDismiss={dismissSnackbar} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarController {
  const controller = useContext(SnackbarContext);
  if (controller === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return controller;
}
