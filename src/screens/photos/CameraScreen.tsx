import { CameraFlow } from './CameraFlow';
import { usePhotoImport } from './PhotoImportProvider';

/** The Event Editor's camera. An accepted photo is added to the form. */
export function CameraScreen() {
  const { addImages, addFromLibrary } = usePhotoImport();
  return <CameraFlow onAccept={uri => addImages([uri])} onOpenLibrary={addFromLibrary} />;
}
