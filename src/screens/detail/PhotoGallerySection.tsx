import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import type { EventDetails } from '../../domain/events/eventDraft';
import { usePhotoUri } from '../../hooks/photos';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { PhotoTile } from '../photos/PhotoTile';
import { TileGrid } from '../photos/TileGrid';

export interface PhotoGallerySectionProps {
  event: EventDetails;
}

export function PhotoGallerySection({ event: { id: eventId, photos } }: PhotoGallerySectionProps) {
  const { t } = useTranslation('photos');
  const navigation = useRootNavigation();
  const getPhotoUri = usePhotoUri();
  return (
    <Section label={t('title')}>
      <TileGrid columnCount={3}>
        {photos.map((photo, photoIndex) => (
          <PhotoTile
            key={photo.id}
            uri={getPhotoUri(photo.thumbnailUri)}
            label={t('position', { number: photoIndex + 1, total: photos.length })}
            onPress={() => navigation.navigate('PhotoViewer', { eventId, photoIndex })}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
