import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPanel, type SheetProps } from './SheetPanel';

export interface SheetProviderProps {
  children: ReactNode;
}

interface SheetEntry extends SheetProps {
  id: string;
}

interface SheetHost {
  /** Adds the sheet to the top of the stack, or updates its props in place. */
  showSheet: (id: string, props: SheetProps) => void;
  /** Starts the exit animation. The sheet keeps its last content until `removeSheet`. */
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

const SheetContext = createContext<SheetHost | null>(null);

function createSheetHost(setSheets: Dispatch<SetStateAction<SheetEntry[]>>): SheetHost {
  return {
    showSheet: (id, props) =>
      setSheets(sheets =>
        sheets.some(sheet => sheet.id === id)
          ? sheets.map(sheet => (sheet.id === id ? { ...props, id } : sheet))
          : [...sheets, { ...props, id }],
      ),
    closeSheet: id =>
      setSheets(sheets =>
        sheets.map(sheet => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
      ),
    removeSheet: id => setSheets(sheets => sheets.filter(sheet => sheet.id !== id)),
  };
}

/** Renders the stack of sheets over `children`. Screen readers reach only the top open sheet. */
export function SheetProvider({ children }: SheetProviderProps) {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const [host] = useState(() => createSheetHost(setSheets));
  const topSheet = sheets.filter(sheet => sheet.isOpen).at(-1);

  return (
    <SheetContext value={host}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheets.map(sheet => (
        <SheetPanel
          key={sheet.id}
          {...sheet}
          isTop={sheet === topSheet}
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
