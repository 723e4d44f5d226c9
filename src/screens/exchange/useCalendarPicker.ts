import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { usePickCalendarFile } from '../../hooks/imports';
import type { PickedFile } from '../../interfaces/FileExchange';

export function useCalendarPicker(onPicked: (file: PickedFile) => void) {
  const { t } = useTranslation('exchange');
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = usePickCalendarFile();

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
