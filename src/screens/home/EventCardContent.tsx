import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { EventCosts } from '../../components/EventCosts';
import { GenreIcon } from '../../components/GenreIcon';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { isTrip } from '../../domain/trips/tripLink';
import { usePhotoUri } from '../../hooks/photos';
import { radius, spacing, useIsCompactLayout } from '../../theme';
import type { EventCardText } from './useEventCardText';

export interface EventCardContentProps {
  event: EventSummary;
  text: EventCardText;
}

interface EventMetadataProps extends EventCardContentProps {
  /** Follows the date. */
  badge: ReactNode;
}

const ICON_SIZE = 44;

function EventMetadata({ event, text, badge }: EventMetadataProps) {
  return (
    <View>
      <View style={styles.metadata}>
        <AppText variant="mono" color="textTertiary">
          {text.date}
        </AppText>
        {event.isRepeating && <Icon name="repeat" size={14} color="textTertiary" />}
        {badge}
        {text.listName !== null && (
          <Badge
            variant="neutral"
            icon={event.list === 'went' ? 'check' : 'star-outline'}
            label={text.listName}
          />
        )}
        {text.tag !== null && <Badge variant="neutral" label={text.tag} />}
      </View>
      <EventCosts
        totals={event.costTotals}
        isTrip={isTrip(event)}
        hasProgressBars
        style={styles.costs}
      />
    </View>
  );
}

/** In a compact layout, the date and the cost take the card's full width, below the title. */
export function EventCardContent({ event, text }: EventCardContentProps) {
  const getPhotoUri = usePhotoUri();
  const isCompact = useIsCompactLayout();
  const isCountdownBesideTitle = !isCompact && event.thumbnailUri === null;
  const countdownBadge = text.countdown !== null && <Badge label={text.countdown} />;
  const metadata = (
    <EventMetadata event={event} text={text} badge={!isCountdownBesideTitle && countdownBadge} />
  );

  return (
    <View style={styles.content}>
      <View style={[styles.columns, isCompact && styles.compactColumns]}>
        <GenreIcon iconKey={event.genreIconKey} size={ICON_SIZE} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {event.title}
            </AppText>
            {isCountdownBesideTitle && countdownBadge}
          </View>
          {!isCompact && metadata}
        </View>
        {event.thumbnailUri !== null && (
          <PhotoImage
            uri={getPhotoUri(event.thumbnailUri)}
            style={[styles.thumbnail, isCompact && styles.compactThumbnail]}
          />
        )}
      </View>
      {isCompact && metadata}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  compactColumns: { alignItems: 'center' },
  details: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, paddingVertical: 1 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 22,
  },
  costs: { marginTop: spacing.xs },
  thumbnail: { width: '23%', maxWidth: 96, aspectRatio: 1, borderRadius: radius.tile },
  compactThumbnail: { width: ICON_SIZE },
});
