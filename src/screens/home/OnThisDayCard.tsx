import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GenreIcon } from '../../components/GenreIcon';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PhotoImage } from '../../components/PhotoImage';
import { Row } from '../../components/Row';
import { useToday } from '../../context/TodayProvider';
import { getYear } from '../../domain/dates';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { useAnniversaryEvents } from '../../hooks/eventList';
import { usePhotoUri } from '../../hooks/photos';
import { radius, spacing } from '../../theme';

export interface OnThisDayCardProps {
  /** Shown instead when no earlier year has a Went event on today's month and day. */
  fallback: ReactNode;
  onEventPress: (eventId: string) => void;
  onDismiss: () => void;
}

const COLLAPSED_EVENT_COUNT = 2;
const IMAGE_SIZE = 56;

function EventImage({ event }: { event: EventSummary }) {
  const getPhotoUri = usePhotoUri();
  return event.thumbnailUri === null ? (
    <GenreIcon iconKey={event.genreIconKey} size={IMAGE_SIZE} />
  ) : (
    <PhotoImage uri={getPhotoUri(event.thumbnailUri)} style={styles.photo} />
  );
}

export function OnThisDayCard({ fallback, onEventPress, onDismiss }: OnThisDayCardProps) {
  const { t } = useTranslation('home');
  const today = useToday();
  const { data: events = [] } = useAnniversaryEvents(today);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  const hiddenCount = events.length - visibleEvents.length;

  if (events.length === 0) {
    return fallback;
  }
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <Icon name="history" size={16} color="accentText" />
        <AppText role="heading" variant="sectionLabel" color="accentText" style={styles.title}>
          {t('onThisDay.title')}
        </AppText>
        <IconButton
          icon="close"
          variant="plain"
          label={t('onThisDay.dismiss')}
          onPress={onDismiss}
        />
      </View>
      {visibleEvents.map(event => (
        <Row
          key={event.id}
          leading={<EventImage event={event} />}
          title={event.title}
          subtitle={t('onThisDay.yearsAgo', { count: getYear(today) - getYear(event.date) })}
          onPress={() => onEventPress(event.id)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="compact"
          label={t('onThisDay.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.cardGap, paddingBottom: spacing.xs },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.xxs,
  },
  title: { flex: 1 },
  photo: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.input },
});
