import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import type { EventRecord } from '../../domain/events/event';
import { MAX_PHOTO_COUNT } from '../../domain/photos/photo';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { usePhotoAddition } from './usePhotoAddition';

export interface AddPhotoSheetProps {
  event: Pick<EventRecord, 'id' | 'photos'>;
  isOpen: boolean;
  onClose: () => void;
}

/** The sources of a photo that is saved to `event` without the Editor. */
export function AddPhotoSheet({ event, isOpen, onClose }: AddPhotoSheetProps) {
  const { t } = useTranslation('photos');
  const navigation = useRootNavigation();
  const capacity = MAX_PHOTO_COUNT - event.photos.length;
  const isFull = capacity === 0;
  const { addFromLibrary } = usePhotoAddition(event.id, capacity);

  return (
    <MenuSheet
      isOpen={isOpen}
      title={t('addPhoto')}
      onClose={onClose}
      actions={[
        {
          label: t('camera.title'),
          icon: 'camera-outline',
          isDisabled: isFull,
          onPress: () => navigation.navigate('EventCamera', { eventId: event.id, capacity }),
        },
        { label: t('library'), icon: 'image-outline', isDisabled: isFull, onPress: addFromLibrary },
      ]}
    >
      {isFull && <Notice variant="warning" message={t('full', { limit: MAX_PHOTO_COUNT })} />}
    </MenuSheet>
  );
}
