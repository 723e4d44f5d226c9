import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

import { EmptyState } from '../../components/EmptyState';
import type { Attachment } from '../../domain/attachments/attachment';
import { usePhotoUri } from '../../hooks/photos';

export interface AttachmentImageProps {
  attachment: Attachment;
  bounds: { width: number; height: number };
}

/** Android crashes when it draws a bitmap over 100 MB, at 4 bytes for each pixel. */
const MAX_FULL_RESOLUTION_PIXEL_COUNT = 16_000_000;

/** The whole image within `bounds`. Android's default downsampling would blur a zoomed barcode. */
export function AttachmentImage({ attachment, bounds }: AttachmentImageProps) {
  const { t } = useTranslation('attachments');
  const getPhotoUri = usePhotoUri();
  const uri = getPhotoUri(attachment.fileUri);
  const { resolution, isFetching } = useImageResolution({ uri });
  const [hasDecodingFailed, setHasDecodingFailed] = useState(false);

  if (isFetching) {
    return null;
  }
  if (!resolution || hasDecodingFailed) {
    return (
      <View style={{ width: bounds.width }}>
        <EmptyState
          icon="image-off-outline"
          tone="rose"
          title={t('viewer.unavailableTitle')}
          message={t('viewer.unavailableMessage')}
        />
      </View>
    );
  }
  const { width, height } = resolution;
  return (
    <Image
      accessible
      accessibilityIgnoresInvertColors
      aria-label={attachment.name}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod={width * height <= MAX_FULL_RESOLUTION_PIXEL_COUNT ? 'none' : 'resize'}
      onError={() => setHasDecodingFailed(true)}
      style={fitContainer(width / height, bounds)}
    />
  );
}
