import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useUndoSelectionEdit, type EditSnapshot } from '../../hooks/selection';
import { useCountValues } from '../../i18n/useCountValues';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';

/** Returns a function that confirms an edit. Its Undo works after the screen has closed. */
export function useEditSnackbar(field: 'genre' | 'tag') {
  const { t } = useTranslation(['selection', 'common']);
  const toCountValues = useCountValues();
  const { showSnackbar } = useSnackbar();
  const showSaveError = useSaveErrorSnackbar();
  const { mutateAsync: undoEdit } = useUndoSelectionEdit();

  return (name: string, snapshot: EditSnapshot) => {
    if (snapshot.events.length === 0) {
      showSnackbar({ message: t(`${field}.unchanged`, { name }) });
      return;
    }
    showSnackbar({
      message: t(`${field}.done`, { name, ...toCountValues(snapshot.events.length) }),
      action: {
        label: t('common:undo'),
        onPress: () => void undoEdit(snapshot).catch(showSaveError),
      },
    });
  };
}
