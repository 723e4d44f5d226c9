import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Badge } from '../../components/Badge';
import { GuardedPressable } from '../../components/DoubleTapGuard';
import { PhotoImage } from '../../components/PhotoImage';
import type { EventDetails } from '../../domain/events/eventDraft';
import { usePhotoUri } from '../../hooks/photos';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { opacity, spacing } from '../../theme';

export interface CoverPagerProps {
  event: EventDetails;
}

const ASPECT_RATIO = 1.26;

export function CoverPager({ event: { id: eventId, photos } }: CoverPagerProps) {
  const { t } = useTranslation('detail');
  const navigation = useRootNavigation();
  const getPhotoUri = usePhotoUri();
  const [width, setWidth] = useState(useSafeAreaFrame().width - 2 * spacing.md);
  const [pageIndex, setPageIndex] = useState(0);

  function handleScroll({ contentOffset }: NativeScrollEvent) {
    setPageIndex(clamp(Math.round(contentOffset.x / width), 0, photos.length - 1));
  }

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        // A screen that another one covers can report a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {photos.map((photo, photoIndex) => (
          <GuardedPressable
            key={photo.id}
            role="button"
            aria-label={t('openPhoto', { number: photoIndex + 1, total: photos.length })}
            onPress={() => navigation.navigate('PhotoViewer', { eventId, photoIndex })}
            style={({ pressed }) => [
              { width, height: width / ASPECT_RATIO },
              pressed && styles.pressed,
            ]}
          >
            {/* A decoded photo takes up to 16 MB, so only the adjacent pages hold one. */}
            {Math.abs(photoIndex - pageIndex) <= 1 && (
              <PhotoImage
                hasPlaceholderText
                uri={getPhotoUri(photo.fileUri)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </GuardedPressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Badge
          variant="photo"
          label={`${pageIndex + 1} / ${photos.length}`}
          style={styles.counter}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.cardPadding },
});
