import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useToday } from '../../context/TodayProvider';
import { isDated, isPastEvent } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { isOccurrence } from '../../domain/recurrence/series';
import { spacing } from '../../theme';
import { AttachmentsSection } from '../attachments/AttachmentsSection';
import { ChecklistSection } from '../checklist/ChecklistSection';
import { DestinationsCard } from '../destinations/DestinationsCard';
import { ActivitiesSection } from '../trips/ActivitiesSection';
import { TripLink } from '../trips/TripLink';
import { CostSummaryCard } from './CostSummaryCard';
import { CostTables } from './CostTables';
import { DetailActions } from './DetailActions';
import { DetailCover } from './DetailCover';
import { DetailHeader, HEADER_HEIGHT } from './DetailHeader';
import { EventHeading } from './EventHeading';
import { NotesSection } from './NotesSection';
import { OccurrencesSection } from './OccurrencesSection';
import { PastEventCard } from './PastEventCard';
import { PhotoGallerySection } from './PhotoGallerySection';
import { QuickActions } from './QuickActions';

export interface EventDetailProps {
  event: EventDetails;
}

/** The distance from the top of the heading to the middle of the title's first line. */
const TITLE_OFFSET = 40;

/** Sections without content are omitted. */
export function EventDetail({ event }: EventDetailProps) {
  const today = useToday();
  const [headingTop, setHeadingTop] = useState(Infinity);
  const [isPastTitle, setIsPastTitle] = useState(false);
  const isPastWantEvent =
    event.list === 'want' && event.tripId === null && isPastEvent(event, today);
  const hasPhotos = event.photos.length > 0;

  return (
    <Screen>
      <View style={styles.body}>
        <DetailHeader event={event} hasCover={hasPhotos} isTitleShown={isPastTitle} />
        <ScrollView
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsPastTitle(nativeEvent.contentOffset.y + HEADER_HEIGHT > headingTop + TITLE_OFFSET)
          }
        >
          <View onLayout={({ nativeEvent }) => setHeadingTop(nativeEvent.layout.height)}>
            {hasPhotos ? <DetailCover event={event} /> : <View style={styles.headerSpacer} />}
          </View>
          <View style={styles.sections}>
            <EventHeading event={event} />
            {isPastWantEvent && <PastEventCard event={event} />}
            {event.tripId !== null && <TripLink tripId={event.tripId} />}
            <QuickActions event={event} />
            <CostSummaryCard event={event} />
            <ChecklistSection event={event} />
            {event.attachments.length > 0 && <AttachmentsSection event={event} />}
            {isDated(event) && <ActivitiesSection event={event} />}
            <CostTables event={event} />
            <DestinationsCard event={event} />
            {event.notes !== '' && <NotesSection notes={event.notes} />}
            {hasPhotos && <PhotoGallerySection event={event} />}
            {isOccurrence(event) && <OccurrencesSection occurrence={event} />}
          </View>
        </ScrollView>
      </View>
      <DetailActions event={event} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  headerSpacer: { height: HEADER_HEIGHT },
  sections: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.cardPadding,
  },
});
