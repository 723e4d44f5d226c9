import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { useSnackbar } from '../../components/Snackbar';
import type { EventSummary } from '../../domain/eventList/eventListing';
import {
  getGenreAppearance,
  radius,
  spacing,
  typography,
  useFontScale,
  useTheme,
} from '../../theme';
import type { TileFrame } from './mosaicRows';
import { hasOverlongWord } from './tileCaption';
import { TileCover } from './TileCover';
import { useDoubleTap } from './useDoubleTap';
import type { EventActions } from './useEventActions';
import { useEventCardText } from './useEventCardText';

export interface GridTileProps {
  event: EventSummary;
  frame: TileFrame;
  isHighlighted: boolean;
  actions: EventActions;
}

/** At font scale 1, a tile of this height fits the genre icon and a title of two lines. */
const MIN_TWO_LINE_HEIGHT = 80;

export function GridTile({ event, frame, isHighlighted, actions }: GridTileProps) {
  const { t } = useTranslation(['home', 'common']);
  const { colors, tones } = useTheme();
  const { showSnackbar } = useSnackbar();
  const text = useEventCardText({ event, isYearShown: false, isListShown: false });
  const fontScale = useFontScale();
  const { cover, isLarge } = event.tile ?? {};
  const variant = isLarge ? 'heading' : 'captionStrong';
  const captionStyle = isLarge ? styles.largeCaption : styles.caption;
  const lineWidth = frame.width - 2 * captionStyle.paddingHorizontal;
  // One line ends in an ellipsis, where two would break the word.
  const hasTwoLines =
    frame.height >= MIN_TWO_LINE_HEIGHT * fontScale &&
    !hasOverlongWord(event.title, lineWidth, typography[variant].fontSize * fontScale);
  const { icon, tone } = getGenreAppearance(event.genreIconKey);

  const openEditor = () => actions.openEvent('EventEditor', event.id);
  const tapProps = useDoubleTap(() => actions.openEvent('EventDetail', event.id), openEditor);

  const caption = (
    <View style={captionStyle}>
      <AppText
        variant={variant}
        numberOfLines={hasTwoLines ? 2 : 1}
        style={{ color: cover ? colors.onPhoto : tones[tone].icon }}
      >
        {event.title}
      </AppText>
      {isLarge && (
        <AppText variant="mono" color="onPhoto">
          {text.date}
        </AppText>
      )}
    </View>
  );

  return (
    <PressableSurface
      {...tapProps}
      testID="event-tile"
      aria-label={text.accessibleLabel}
      accessibilityActions={[{ name: 'edit', label: t('common:edit') }]}
      onAccessibilityAction={openEditor}
      onLongPress={() => showSnackbar({ message: t('reorder.restriction.grid') })}
      style={[styles.tile, frame, !cover && { backgroundColor: tones[tone].container }]}
    >
      {cover ? (
        <TileCover photo={cover} edgePt={Math.max(frame.width, frame.height)} caption={caption} />
      ) : (
        <>
          <View style={styles.genreIcon}>
            <Icon name={icon} tone={tone} size={28} />
          </View>
          {caption}
        </>
      )}
      {isHighlighted && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.accent }]} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    justifyContent: 'flex-end',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  genreIcon: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  largeCaption: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.cardPadding,
    paddingBottom: spacing.md,
  },
  outline: { borderRadius: radius.input, borderWidth: 3 },
});
