import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { RetryNotice } from '../../components/RetryNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { useToday } from '../../context/TodayProvider';
import type { LocalDate } from '../../domain/dates';
import { countEventDays, type Dated } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { listRouteBlockers } from '../../domain/route/stops';
import {
  getInitialTripDate,
  listDayActivities,
  listDayDestinations,
  listTripDates,
} from '../../domain/trips/tripDays';
import { isTrip } from '../../domain/trips/tripLink';
import { useActivities } from '../../hooks/trips';
import { useFormatter } from '../../i18n';
import { formatTripDay } from '../../i18n/tripText';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { sizes, spacing } from '../../theme';
import { RouteBlockers } from '../destinations/RouteBlockers';
import { ActivityList } from './ActivityList';
import { DayChips } from './DayChips';

export interface ActivitiesSectionProps {
  event: Dated<EventDetails>;
}

function TripDays({ event: trip }: ActivitiesSectionProps) {
  const { t } = useTranslation(['trips', 'common', 'route']);
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const { data: activities, isError, refetch } = useActivities(trip.id);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  if (!activities) {
    return isError ? <RetryNotice message={t('loadFailed')} onRetry={refetch} /> : <LoadingState />;
  }

  const dates = listTripDates(trip, activities, today);
  const date =
    dates.find(listedDate => listedDate === chosenDate) ?? getInitialTripDate(trip, today);
  const label = compact([
    formatTripDay(formatter, trip, date),
    date === today && t('common:today'),
  ]);
  const blockers = listRouteBlockers({
    mapDisplay: trip.mapDisplay,
    destinations: listDayDestinations(activities, date),
  });
  const hasStops = !blockers.includes('tooFewStops');

  return (
    <View>
      {dates.length > 1 && (
        <DayChips trip={trip} dates={dates} selectedDate={date} onSelect={setChosenDate} />
      )}
      <SectionLabel
        label={
          dates.length > 1 ? label.join(' · ') : t('activityCount', { count: activities.length })
        }
        trailing={
          hasStops && (
            <Button
              variant="text"
              size="compact"
              icon="map-marker-path"
              label={t('route:title')}
              isDisabled={blockers.length > 0}
              onPress={() => navigation.navigate('RouteMap', { eventId: trip.id, tripDate: date })}
              style={styles.routeButton}
            />
          )
        }
        style={styles.label}
      />
      <ActivityList trip={trip} date={date} activities={listDayActivities(activities, date)} />
      {hasStops && <RouteBlockers event={trip} blockers={blockers} style={styles.blockers} />}
    </View>
  );
}

/** The activities by day. An event of several days without any shows only the rows that add them. */
export function ActivitiesSection({ event }: ActivitiesSectionProps) {
  const today = useToday();
  if (isTrip(event)) {
    return <TripDays event={event} />;
  }
  return event.tripId === null && countEventDays(event) > 1 ? (
    <ActivityList trip={event} date={getInitialTripDate(event, today)} activities={[]} />
  ) : null;
}

const styles = StyleSheet.create({
  label: { minHeight: sizes.touchTarget },
  routeButton: { paddingHorizontal: 0 },
  blockers: { marginTop: spacing.sm },
});
