import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useBottomInset } from '../../components/Screen';
import { spacing } from '../../theme';

export interface ZoomGalleryProps<Item> {
  items: Item[];
  index: number;
  caption: string;
  /** The limit of a pinch, and the result of a double tap. */
  maxScale?: number;
  pagingLabels: { previous: string; next: string };
  /** The result must fit in `bounds`. */
  renderItem: (item: Item, bounds: LayoutRectangle) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** The current item and one on each side are decoded. */
const MOUNTED_ITEM_COUNT = 3;

/** Pages by swipe or button, and zooms by pinch or double tap. */
export function ZoomGallery<Item extends { id: string }>({
  items,
  index,
  caption,
  maxScale,
  pagingLabels,
  renderItem,
  onIndexChange,
}: ZoomGalleryProps<Item>) {
  const paddingBottom = useBottomInset();
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);

  function renderPagingButton(direction: 'previous' | 'next', targetIndex: number) {
    return (
      items.length > 1 && (
        <IconButton
          isRepeatable
          variant="viewer"
          icon={direction === 'previous' ? 'chevron-left' : 'chevron-right'}
          label={pagingLabels[direction]}
          isDisabled={items[targetIndex] === undefined}
          onPress={() => galleryRef.current?.setIndex(targetIndex)}
        />
      )
    );
  }

  return (
    <>
      <View
        testID="zoom-gallery"
        style={styles.gallery}
        onLayout={event => setBounds(event.nativeEvent.layout)}
      >
        {bounds && (
          <Gallery
            ref={galleryRef}
            data={items}
            initialIndex={index}
            maxScale={maxScale}
            windowSize={MOUNTED_ITEM_COUNT}
            keyExtractor={item => item.id}
            onIndexChange={onIndexChange}
            renderItem={item => renderItem(item, bounds)}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom }]}>
        {renderPagingButton('previous', index - 1)}
        <AppText
          variant="captionMedium"
          color="textSecondary"
          align="center"
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </AppText>
        {renderPagingButton('next', index + 1)}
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
