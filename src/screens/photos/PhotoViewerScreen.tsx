import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitContainer } from 'react-native-zoom-toolkit';

import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { PhotoImage } from '../../components/PhotoImage';
import { useSnackbar } from '../../components/Snackbar';
import { useEventDetails } from '../../hooks/events';
import { usePhotoUri, useSharePhoto } from '../../hooks/photos';
import type { RootScreenProps } from '../../navigation/routes';
import { MediaScreen } from './MediaScreen';
import { ZoomGallery } from './ZoomGallery';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation('photos');
  const { showSnackbar } = useSnackbar();
  const { data: event, isPending, refetch } = useEventDetails(route.params.eventId);
  const getPhotoUri = usePhotoUri();
  const shareMutation = useSharePhoto();
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);
  const photo = event?.photos[photoIndex];

  function showShareFailure() {
    showSnackbar({ message: t('viewer.shareFailed') });
  }

  if (!event || !photo) {
    return (
      <MediaScreen title={t('title')} onClose={() => navigation.goBack()}>
        {isPending ? <LoadingState /> : <ErrorState onRetry={refetch} />}
      </MediaScreen>
    );
  }

  return (
    <MediaScreen
      title={t('position', { number: photoIndex + 1, total: event.photos.length })}
      onClose={() => navigation.goBack()}
      action={
        <IconButton
          variant="viewer"
          icon="export-variant"
          label={t('viewer.share')}
          isLoading={shareMutation.isPending}
          onPress={() => void shareMutation.mutateAsync(photo).catch(showShareFailure)}
        />
      }
    >
      <ZoomGallery
        items={event.photos}
        caption={event.title}
        index={photoIndex}
        pagingLabels={{ previous: t('viewer.previous'), next: t('viewer.next') }}
        renderItem={({ fileUri, width, height }, bounds) => (
          <PhotoImage
            hasPlaceholderText
            uri={getPhotoUri(fileUri)}
            style={fitContainer(width / height, bounds)}
          />
        )}
        onIndexChange={setPhotoIndex}
      />
    </MediaScreen>
  );
}
