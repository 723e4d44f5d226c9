import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { PhotoDraft } from '../domain/photos/photo';
import { addPhotos } from '../services/photos/addPhotos';
import { importPhotos, type PhotoImportRequest } from '../services/photos/importPhotos';
import { getPhotoPath, getStagedPhotoPath } from '../services/photos/photoPaths';
import { sharePhoto } from '../services/photos/sharePhoto';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';

/** Returns a function from a photo's `fileUri` or `thumbnailUri` to a URI for an image. */
export function usePhotoUri() {
  const { fileStorage } = useServiceContext();
  return (fileName: string, { isStaged } = { isStaged: false }): string => {
    const getPath = isStaged ? getStagedPhotoPath : getPhotoPath;
    return fileStorage.getFileUri(getPath(fileStorage, fileName));
  };
}

/** Imports images for one form. Unmounting stops the import. */
export function usePhotoStaging(onImported: (photo: PhotoDraft) => void) {
  const context = useServiceContext();
  const abortControllerRef = useRef<AbortController>(null);
  const [importedCount, setImportedCount] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function handleImported(photo: PhotoDraft) {
    setImportedCount(count => count + 1);
    onImported(photo);
  }

  const { mutate, reset, data, isPending, variables } = useMutation({
    mutationFn: (request: Pick<PhotoImportRequest, 'sourceUris' | 'capacity'>) => {
      setImportedCount(0);
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      return importPhotos(context, { ...request, signal, onImported: handleImported });
    },
  });

  return {
    startImport: mutate,
    /** Null unless an import is running. */
    progress: isPending
      ? { importedCount, totalCount: Math.min(variables.sourceUris.length, variables.capacity) }
      : null,
    /** The result of the last import, until it is dismissed. */
    report: data,
    dismissReport: reset,
  };
}

export function useAddPhotos() {
  return useDatabaseMutation(addPhotos);
}

export function useSharePhoto() {
  return useServiceMutation(sharePhoto);
}
