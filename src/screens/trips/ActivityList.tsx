import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '../../components/AddRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { LocalDate } from '../../domain/dates';
import type { DatedEvent } from '../../domain/events/event';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useActivityCandidates } from '../../hooks/trips';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { ActivityRow } from './ActivityRow';
import { ExistingEventsSheet } from './ExistingEventsSheet';

export interface ActivityListProps {
  trip: DatedEvent;
  date: LocalDate;
  activities: readonly DayEvent[];
}

/** The activities of one day, and the rows that add more. */
export function ActivityList({ trip, date, activities }: ActivityListProps) {
  const { t } = useTranslation('trips');
  const navigation = useRootNavigation();
  const { data: candidates = [] } = useActivityCandidates(trip);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        {activities.map(activity => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            onPress={() => navigation.push('EventDetail', { eventId: activity.id })}
          />
        ))}
        <AddRow
          label={t('addActivity')}
          onPress={() =>
            navigation.navigate('EventEditor', { list: trip.list, date, tripId: trip.id })
          }
        />
        {candidates.length > 0 && (
          <Row
            icon="playlist-plus"
            title={t('existing.title')}
            color="accentText"
            hasChevron={false}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && <ExistingEventsSheet trip={trip} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
