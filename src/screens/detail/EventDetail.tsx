import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { EventDetails } from '../../domain/events/eventDraft';
import { isOccurrence } from '../../domain/recurrence/series';
import { spacing } from '../../theme';
import { DestinationsCard } from '../destinations/DestinationsCard';
import { CostFigures } from './CostFigures';
import { CostTables } from './CostTables';
import { DateCard } from './DateCard';
import { DetailActions } from './DetailActions';
import { DetailCover } from './DetailCover';
import { DetailHeader, HEADER_HEIGHT } from './DetailHeader';
import { EventHeading } from './EventHeading';
import { OccurrencesSection } from './OccurrencesSection';
import { PhotoGallerySection } from './PhotoGallerySection';

export interface EventDetailProps {
  event: EventDetails;
}

/** Sections without content are omitted. */
export function EventDetail({ event }: EventDetailProps) {
  const { t } = useTranslation('detail');
  const [coverHeight, setCoverHeight] = useState(Infinity);
  const [isPastCover, setIsPastCover] = useState(false);

  return (
    <Screen>
      <View style={styles.body}>
        <DetailHeader event={event} isOpaque={isPastCover} />
        <ScrollView
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsPastCover(nativeEvent.contentOffset.y > coverHeight - HEADER_HEIGHT)
          }
        >
          <View onLayout={({ nativeEvent }) => setCoverHeight(nativeEvent.layout.height)}>
            <DetailCover event={event} />
          </View>
          <View style={styles.sections}>
            <EventHeading event={event} />
            <DateCard event={event} />
            <CostFigures budgetItems={event.budgetItems} />
            {event.notes !== '' && (
              <Section label={t('notes')}>
                <AppText selectable color="textSecondary" style={styles.notes}>
                  {event.notes}
                </AppText>
              </Section>
            )}
            <CostTables budgetItems={event.budgetItems} />
            <DestinationsCard event={event} />
            {event.photos.length > 0 && <PhotoGallerySection event={event} />}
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
  sections: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.cardPadding,
  },
  notes: { paddingHorizontal: spacing.xs },
});
