import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useAddPhotos } from '../../hooks/photos';
import { useImportText } from './useImportText';
import { useLibraryPicker } from './useLibraryPicker';

/**
 * Adds up to `capacity` photos to a saved event. The progress and the result are snackbars, because
 * the work continues after the calling screen has closed.
 */
export function usePhotoAddition(eventId: string, capacity: number) {
  const { t } = useTranslation(['photos', 'common']);
  const { formatProgress, formatWarnings } = useImportText();
  const { showSnackbar } = useSnackbar();
  const openLibraryPicker = useLibraryPicker();
  const { mutateAsync: addPhotos } = useAddPhotos();

  async function addAndReport(sourceUris: readonly string[]) {
    function showProgress(importedCount: number) {
      showSnackbar({
        message: formatProgress(importedCount, Math.min(sourceUris.length, capacity)),
      });
    }

    showProgress(0);
    const report = await addPhotos({ eventId, sourceUris, capacity, onProgress: showProgress });
    const addedText = report.addedCount > 0 && t('added', { count: report.addedCount });
    showSnackbar({ message: compact([addedText, ...formatWarnings(report)]).join('\n') });
  }

  function addImages(sourceUris: readonly string[]) {
    if (sourceUris.length > 0) {
      addAndReport(sourceUris).catch(showSaveError);
    }
  }

  function showSaveError() {
    showSnackbar({ message: t('common:error.save') });
  }

  return { addImages, addFromLibrary: () => openLibraryPicker(capacity, addImages) };
}
