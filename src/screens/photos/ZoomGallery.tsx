import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PhotoImage } from '../../components/PhotoImage';
import { useBottomInset } from '../../components/Screen';
import type { Photo } from '../../domain/photos/photo';
import { usePhotoUri } from '../../hooks/photos';
import { spacing } from '../../theme';

export interface ZoomGalleryProps {
  photos: Photo[];
  caption: string;
  photoIndex: number;
  onIndexChange: (photoIndex: number) => void;
}

/** The current photo and one on each side are decoded. */
const MOUNTED_PHOTO_COUNT = 3;

/** Pages by swipe or button, and zooms by pinch or double tap. */
export function ZoomGallery({ photos, caption, photoIndex, onIndexChange }: ZoomGalleryProps) {
  const { t } = useTranslation('photos');
  const getPhotoUri = usePhotoUri();
  const paddingBottom = useBottomInset();
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);

  function renderPagingButton(direction: 'previous' | 'next', targetIndex: number) {
    return (
      photos.length > 1 && (
        <IconButton
          isRepeatable
          variant="viewer"
          icon={direction === 'previous' ? 'chevron-left' : 'chevron-right'}
          label={t(`viewer.${direction}`)}
          isDisabled={photos[targetIndex] === undefined}
          onPress={() => galleryRef.current?.setIndex(targetIndex)}
        />
      )
    );
  }

  return (
    <>
      <View style={styles.gallery} onLayout={event => setBounds(event.nativeEvent.layout)}>
        {bounds && (
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={photoIndex}
            windowSize={MOUNTED_PHOTO_COUNT}
            keyExtractor={photo => photo.id}
            onIndexChange={onIndexChange}
            renderItem={({ fileUri, width, height }) => (
              <PhotoImage
                hasPlaceholderText
                uri={getPhotoUri(fileUri)}
                style={fitContainer(width / height, bounds)}
              />
            )}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom }]}>
        {renderPagingButton('previous', photoIndex - 1)}
        <AppText
          variant="captionMedium"
          color="onPhotoSecondary"
          align="center"
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </AppText>
        {renderPagingButton('next', photoIndex + 1)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.cardGap,
  },
  caption: { flex: 1 },
});
