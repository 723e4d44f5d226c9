import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';

/** Returns a function that opens the system's photo picker, and reports a failure in a snackbar. */
export function useLibraryPicker() {
  const { t } = useTranslation('photos');
  const { photoLibrary, reportError } = useDependencies();
  const { showSnackbar } = useSnackbar();

  return (selectionLimit: number, onPicked: (sourceUris: readonly string[]) => void): void => {
    photoLibrary.pickPhotos(selectionLimit).then(onPicked, (error: unknown) => {
      reportError(error);
      showSnackbar({ message: t('libraryFailed') });
    });
  };
}
