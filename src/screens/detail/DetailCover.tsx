import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import type { EventDetails } from '../../domain/events/eventDraft';
import { getGenreAppearance, radius, shadows, spacing, useTheme } from '../../theme';
import { CoverPager } from './CoverPager';

export interface DetailCoverProps {
  event: EventDetails;
}

const PANEL_HEIGHT = 168;
const PANEL_ICON_SIZE = 44;

/** The event's photos, or a shorter panel in the color of its genre. */
export function DetailCover({ event }: DetailCoverProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { icon, tone } = getGenreAppearance(event.genre?.iconKey ?? null);
  const hasPhotos = event.photos.length > 0;

  return (
    <View style={[styles.cover, { backgroundColor: tones[tone].container }]}>
      {hasPhotos ? (
        // An edit that removes or reorders photos returns the pager to the cover photo.
        <CoverPager key={event.photos.map(photo => photo.id).join()} event={event} />
      ) : (
        <View style={styles.panel}>
          <View style={[styles.iconCard, { backgroundColor: colors.surface }]}>
            <Icon name={icon} tone={tone} size={PANEL_ICON_SIZE} />
          </View>
        </View>
      )}
      <Badge
        label={t(`list.${event.list}`)}
        style={[styles.listBadge, !hasPhotos && { backgroundColor: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: spacing.md, borderRadius: radius.sheet, overflow: 'hidden' },
  panel: { height: PANEL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  iconCard: {
    padding: spacing.screenMargin,
    borderRadius: radius.card,
    boxShadow: shadows.searchField,
    transform: [{ rotate: '-6deg' }],
  },
  listBadge: { position: 'absolute', left: spacing.lg, bottom: spacing.cardPadding },
});
