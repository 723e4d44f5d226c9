import { useId, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PhotoImage } from '../../components/PhotoImage';
import type { Photo } from '../../domain/photos/photo';
import { usePhotoUri } from '../../hooks/photos';
import { useTileImageUri } from '../../hooks/tileImages';
import { opacity, useTheme } from '../../theme';

export interface TileCoverProps {
  photo: Photo;
  /** The tile's longer edge. */
  edgePt: number;
  caption: ReactNode;
}

/** The scrim fades in over this height, and has its full opacity behind the whole caption. */
const FADE_HEIGHT = 30;
/** Pairs of a gradient offset and a fraction of the full opacity, which ease in and out. */
const FADE_STOPS = [
  [0, 0],
  [0.25, 0.15],
  [0.75, 0.85],
  [1, 1],
] as const;

/** Fills a tile with `photo`. A sharper image covers the thumbnail, so loading it never flickers. */
export function TileCover({ photo, edgePt, caption }: TileCoverProps) {
  const { colors } = useTheme();
  const getPhotoUri = usePhotoUri();
  const tileImageUri = useTileImageUri(photo, edgePt);
  const gradientId = useId();

  return (
    <>
      <PhotoImage uri={getPhotoUri(photo.thumbnailUri)} style={StyleSheet.absoluteFill} />
      {tileImageUri !== null && (
        <Image
          testID="tile-image"
          accessibilityIgnoresInvertColors
          source={{ uri: tileImageUri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.caption}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x2={0}
                y2={FADE_HEIGHT}
              >
                {FADE_STOPS.map(([offset, fraction]) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={colors.captionScrim}
                    stopOpacity={fraction * opacity.captionScrim}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {caption}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: FADE_HEIGHT },
});
