import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { isPdf } from '../../domain/attachments/attachment';
import { useEventDetails } from '../../hooks/events';
import type { RootScreenProps } from '../../navigation/routes';
import { MediaScreen } from '../photos/MediaScreen';
import { ZoomGallery } from '../photos/ZoomGallery';
import { AttachmentImage } from './AttachmentImage';

/** A double tap fills the screen with a code that has a third of the image's width. */
const MAX_ZOOM_SCALE = 3;

/** Pages through the image attachments of an event. It is always white, so that a code scans. */
export function AttachmentViewerScreen({ navigation, route }: RootScreenProps<'AttachmentViewer'>) {
  const { eventId, attachmentId } = route.params;
  const { t } = useTranslation('attachments');
  const { data: event, isPending, refetch } = useEventDetails(eventId);
  const [pagedIndex, setPagedIndex] = useState<number | null>(null);
  const images = event?.attachments.filter(attachment => !isPdf(attachment)) ?? [];
  const index = pagedIndex ?? images.findIndex(image => image.id === attachmentId);
  const currentImage = images[index];

  function renderContent() {
    if (!event || !currentImage) {
      return isPending ? <LoadingState /> : <ErrorState onRetry={refetch} />;
    }
    const position = { title: event.title, number: index + 1, total: images.length };
    return (
      <ZoomGallery
        items={images}
        index={index}
        caption={images.length > 1 ? t('viewer.position', position) : event.title}
        maxScale={MAX_ZOOM_SCALE}
        pagingLabels={{ previous: t('viewer.previous'), next: t('viewer.next') }}
        renderItem={(image, bounds) => <AttachmentImage attachment={image} bounds={bounds} />}
        onIndexChange={setPagedIndex}
      />
    );
  }

  return (
    <MediaScreen
      colorScheme="light"
      title={currentImage?.name ?? t('title')}
      onClose={() => navigation.goBack()}
    >
      {renderContent()}
    </MediaScreen>
  );
}
