import type { RootScreenProps } from '../../navigation/routes';
import { CameraFlow } from './CameraFlow';
import { usePhotoAddition } from './usePhotoAddition';

/** The camera that Detail opens. An accepted photo is saved at once. */
export function EventCameraScreen({ route: { params } }: RootScreenProps<'EventCamera'>) {
  const { addImages, addFromLibrary } = usePhotoAddition(params.eventId, params.capacity);
  return <CameraFlow onAccept={uri => addImages([uri])} onOpenLibrary={addFromLibrary} />;
}
