import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetPanel, type SheetProps } from './SheetPanel';

export interface SheetProviderProps {
  children: ReactNode;
}

interface SheetEntry extends SheetProps {
  id: string;
  /** Set while the sheet is hidden: the key of its screen, which another screen covers. */
  coveredScreenKey?: string;
}

interface SheetHost {
  /** Adds the sheet to the top of the stack, or updates its props in place. */
  showSheet: (id: string, props: SheetProps) => void;
  /** Starts the exit animation. The sheet keeps its last content until `removeSheet`. */
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
  /** Hides the visible sheets, which keep their state, until `revealSheets(screenKey)`. */
  hideSheets: (screenKey: string) => void;
  revealSheets: (screenKey: string) => void;
}

const SheetContext = createContext<SheetHost | null>(null);

function createSheetHost(setSheets: Dispatch<SetStateAction<SheetEntry[]>>): SheetHost {
  return {
    showSheet: (id, props) =>
      setSheets(sheets =>
        sheets.some(sheet => sheet.id === id)
          ? sheets.map(sheet =>
              sheet.id === id ? { ...props, id, coveredScreenKey: sheet.coveredScreenKey } : sheet,
            )
          : [...sheets, { ...props, id }],
      ),
    closeSheet: id =>
      setSheets(sheets =>
        sheets.map(sheet => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
      ),
    removeSheet: id => setSheets(sheets => sheets.filter(sheet => sheet.id !== id)),
    hideSheets: screenKey => {
      Keyboard.dismiss();
      setSheets(sheets =>
        sheets.map(sheet => ({ ...sheet, coveredScreenKey: sheet.coveredScreenKey ?? screenKey })),
      );
    },
    revealSheets: screenKey =>
      setSheets(sheets =>
        sheets.map(sheet =>
          sheet.coveredScreenKey === screenKey ? { ...sheet, coveredScreenKey: undefined } : sheet,
        ),
      ),
  };
}

/**
 * Renders the stack of sheets over `children`. The library's `BottomSheetModalProvider` is not used,
 * because it keeps its stack in a private ref, and rendering needs the top sheet: only that one is
 * reachable by screen readers and handles Android back.
 */
export function SheetProvider({ children }: SheetProviderProps) {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const [host] = useState(() => createSheetHost(setSheets));
  const topSheet = sheets.filter(sheet => sheet.isOpen && !sheet.coveredScreenKey).at(-1);

  return (
    <SheetContext value={host}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheets.map(({ coveredScreenKey, ...sheet }) => (
        <SheetPanel
          key={sheet.id}
          {...sheet}
          isTop={sheet.id === topSheet?.id}
          isHidden={coveredScreenKey !== undefined}
          onExited={host.removeSheet}
        />
      ))}
    </SheetContext>
  );
}

export function useSheetHost(): SheetHost {
  const host = useContext(SheetContext);
  if (host === null) {
    throw new Error('Sheet requires a SheetProvider ancestor');
  }
  return host;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
