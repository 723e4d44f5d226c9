import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSnackbar } from '../Snackbar';
import type { SheetProps } from './SheetPanel';
import { useSheetHost } from './SheetProvider';

/** Each mount has a new id, so the content's state is reset each time the sheet opens. */
function OpenSheet(props: SheetProps) {
  const id = useId();
  const { showSheet, closeSheet } = useSheetHost();
  const { dismissSnackbar } = useSnackbar();

  // An earlier snackbar would cover the sheet's buttons.
  useLayoutEffect(() => dismissSnackbar(), [dismissSnackbar]);
  useLayoutEffect(() => showSheet(id, props), [id, props, showSheet]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeSheet(id);
    };
  }, [id, closeSheet]);

  return null;
}

/**
 * A modal bottom sheet. `children` are mounted by `SheetProvider`, above the navigator, so they
 * do not see the screen's contexts and receive new props one render late. Keep the state of a
 * text input in a component inside the sheet: a late `value` interrupts IME composition.
 */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}
