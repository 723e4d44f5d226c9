import { StyleSheet } from 'react-native';

import { GenreIcon } from '../../components/GenreIcon';
import { PhotoImage } from '../../components/PhotoImage';
import type { VisitImage } from '../../domain/places/place';
import { usePhotoUri } from '../../hooks/photos';
import { radius } from '../../theme';

export interface VisitThumbnailProps {
  image: VisitImage;
}

const SIZE = 44;

/** The cover photo, or else the genre's icon. */
export function VisitThumbnail({ image }: VisitThumbnailProps) {
  const getPhotoUri = usePhotoUri();
  return image.thumbnailUri === null ? (
    <GenreIcon iconKey={image.genreIconKey} size={SIZE} />
  ) : (
    <PhotoImage uri={getPhotoUri(image.thumbnailUri)} style={styles.photo} />
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZE, height: SIZE, borderRadius: radius.tile },
});
