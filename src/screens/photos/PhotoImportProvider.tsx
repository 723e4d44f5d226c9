import { createContext, useContext, type ReactNode } from 'react';

import { MAX_PHOTO_COUNT } from '../../domain/photos/photo';
import { usePhotoStaging } from '../../hooks/photos';
import { useEventForm } from '../shared/useEventForm';
import { useLibraryPicker } from './useLibraryPicker';

export interface PhotoImportProviderProps {
  children: ReactNode;
}

interface PhotoImport extends Omit<ReturnType<typeof usePhotoStaging>, 'startImport'> {
  addImages: (sourceUris: readonly string[]) => void;
  addFromLibrary: () => void;
}

const PhotoImportContext = createContext<PhotoImport | null>(null);

/** Appends imported images to the Event Editor's form, from any screen of the Editor. */
export function PhotoImportProvider({ children }: PhotoImportProviderProps) {
  const openLibraryPicker = useLibraryPicker();
  const { getValues, setValue } = useEventForm();
  const { startImport, ...importState } = usePhotoStaging(photo =>
    setValue('photos', [...getValues('photos'), photo]),
  );

  function getCapacity(): number {
    return MAX_PHOTO_COUNT - getValues('photos').length;
  }

  function addImages(sourceUris: readonly string[]) {
    startImport({ sourceUris, capacity: getCapacity() });
  }

  function addFromLibrary() {
    openLibraryPicker(getCapacity(), addImages);
  }

  return (
    <PhotoImportContext value={{ ...importState, addImages, addFromLibrary }}>
      {children}
    </PhotoImportContext>
  );
}

export function usePhotoImport(): PhotoImport {
  const photoImport = useContext(PhotoImportContext);
  if (!photoImport) {
    throw new Error('usePhotoImport requires a PhotoImportProvider ancestor');
  }
  return photoImport;
}
