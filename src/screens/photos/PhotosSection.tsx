import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionTile } from '../../components/ActionTile';
import { MenuSheet } from '../../components/MenuSheet';
import { PhotoImage } from '../../components/PhotoImage';
import { SectionLabel } from '../../components/SectionLabel';
import { MAX_PHOTO_COUNT } from '../../domain/photos/photo';
import { usePhotoUri } from '../../hooks/photos';
import { useEditorNavigation } from '../../navigation/useTypedNavigation';
import { radius, spacing, useIsCompactLayout } from '../../theme';
import { useEventForm } from '../shared/useEventForm';
import { ImportStatus } from './ImportStatus';
import { usePhotoImport } from './PhotoImportProvider';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';

/** The Event Editor's photos. The first one is the cover. */
export function PhotosSection() {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useEditorNavigation();
  const { addFromLibrary, progress } = usePhotoImport();
  const getPhotoUri = usePhotoUri();
  const columnCount = useIsCompactLayout() ? 3 : 4;
  const { control, setValue } = useEventForm();
  const photos = useWatch({ control, name: 'photos' });
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPhoto = photos.find((_, index) => index === selectedIndex);
  const otherPhotos = photos.filter((_, index) => index !== selectedIndex);
  const canAdd = photos.length < MAX_PHOTO_COUNT && progress === null;

  function openCamera() {
    Keyboard.dismiss();
    navigation.navigate('Camera');
  }

  return (
    <View style={styles.section}>
      {photos.length > 0 && (
        <SectionLabel
          label={t('title')}
          trailing={t('countOfLimit', { photoCount: photos.length, limit: MAX_PHOTO_COUNT })}
        />
      )}
      <ImportStatus />
      <TileGrid columnCount={columnCount}>
        <ActionTile
          icon="camera-outline"
          label={t('camera.title')}
          isDisabled={!canAdd}
          onPress={openCamera}
        />
        <ActionTile
          icon="image-outline"
          label={t('library')}
          isDisabled={!canAdd}
          onPress={addFromLibrary}
        />
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            uri={getPhotoUri(photo.thumbnailUri, photo)}
            label={t('position', { number: index + 1, total: photos.length })}
            badge={index === 0 && photos.length > 1 ? t('cover') : undefined}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </TileGrid>
      {selectedPhoto && (
        <MenuSheet
          isOpen
          title={t('position', { number: photos.indexOf(selectedPhoto) + 1, total: photos.length })}
          onClose={() => setSelectedIndex(null)}
          actions={[
            {
              label: t('setAsCover'),
              icon: 'star-outline',
              isDisabled: selectedIndex === 0,
              onPress: () => setValue('photos', [selectedPhoto, ...otherPhotos]),
            },
            {
              label: t('common:remove'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setValue('photos', otherPhotos),
            },
          ]}
        >
          <PhotoImage
            hasPlaceholderText
            uri={getPhotoUri(selectedPhoto.fileUri, selectedPhoto)}
            label={t('selected')}
            style={styles.preview}
          />
        </MenuSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  preview: { aspectRatio: 3 / 2, borderRadius: radius.card },
});
