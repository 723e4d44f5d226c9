import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { usePickImportFile } from '../../hooks/imports';
import type { ImportFileKind, PickedFile } from '../../interfaces/FileExchange';

export function useImportPicker(kind: ImportFileKind, onPicked: (file: PickedFile) => void) {
  const { t } = useTranslation('exchange');
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = usePickImportFile(kind);

  function pickFile() {
    mutate(undefined, {
      onSuccess: file => {
        if (file) {
          onPicked(file);
        }
      },
      onError: () => showSnackbar({ message: t('import.pickFailed') }),
    });
  }

  return { pickFile, isPicking: isPending };
}
