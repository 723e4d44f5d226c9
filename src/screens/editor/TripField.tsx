import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Divider } from '../../components/Divider';
import { OptionSheet } from '../../components/OptionSheet';
import { RetryNotice } from '../../components/RetryNotice';
import { Row } from '../../components/Row';
import type { LocalDate } from '../../domain/dates';
import type { EventRecord } from '../../domain/events/event';
import type { EventDetails } from '../../domain/events/eventDraft';
import { detachIfNotRepeating } from '../../domain/recurrence/planSeriesExit';
import { canBecomeActivity, isEnclosingEvent } from '../../domain/trips/tripLink';
import { useDayEvents } from '../../hooks/schedule';
import { useTrip } from '../../hooks/trips';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { useEventForm } from '../shared/useEventForm';

export interface TripFieldProps {
  eventId: string;
  savedEvent: EventDetails | null;
}

function TripPicker({ eventId, date }: { eventId: string; date: LocalDate }) {
  const { t } = useTranslation(['trips', 'common']);
  const { formatDateRangeWithYear } = useFormatter();
  const { control, getValues, setValue } = useEventForm();
  const [tripId, endDate] = useWatch({ control, name: ['tripId', 'endDate'] });
  const { data: dayEvents = [] } = useDayEvents(date);
  const { data: currentTrip, isError, refetch } = useTrip(tripId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unconfirmedTrip, setUnconfirmedTrip] = useState<EventRecord | null>(null);

  const enclosingEvents = dayEvents.filter(
    event => event.id !== eventId && isEnclosingEvent(event, { date, endDate }),
  );
  const trips = uniqBy(compact([...enclosingEvents, currentTrip]), trip => trip.id);
  const findTrip = (id: string | null) => trips.find(trip => trip.id === id);
  const formatList = ({ list }: EventRecord) => t(`common:list.${list}`);

  function joinTrip({ id, list }: EventRecord) {
    setUnconfirmedTrip(null);
    setValue('tripId', id);
    setValue('list', list);
  }

  function handleSelect(selectedId: string | null) {
    const trip = findTrip(selectedId);
    if (!trip) {
      setValue('tripId', null);
    } else if (trip.list === getValues('list')) {
      joinTrip(trip);
    } else {
      setUnconfirmedTrip(trip);
    }
  }

  if (isError) {
    return <RetryNotice message={t('field.loadFailed')} onRetry={refetch} style={styles.notice} />;
  }
  if (tripId === null && trips.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Row
        icon="bag-suitcase-outline"
        title={t('field.title')}
        value={tripId === null ? t('common:none') : findTrip(tripId)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('field.title')}
        options={[
          { value: null, label: t('common:none') },
          ...trips.map(trip => ({
            value: trip.id,
            label: trip.title,
            subtitle: `${formatDateRangeWithYear(trip.date, trip.endDate)} · ${formatList(trip)}`,
          })),
        ]}
        value={tripId}
        onSelect={handleSelect}
      />
      {unconfirmedTrip && (
        <ConfirmationSheet
          isOpen
          onClose={() => setUnconfirmedTrip(null)}
          title={t('listChange.title', { list: formatList(unconfirmedTrip) })}
          message={t('listChange.thisEvent', {
            title: unconfirmedTrip.title,
            list: formatList(unconfirmedTrip),
          })}
          actions={[{ label: t('listChange.confirm'), onPress: () => joinTrip(unconfirmedTrip) }]}
        />
      )}
    </>
  );
}

/** "Part of", for an activity and for an event that can become one. */
export function TripField({ eventId, savedEvent }: TripFieldProps) {
  const { control } = useEventForm();
  const [date, rule, tripId] = useWatch({ control, name: ['date', 'recurrence', 'tripId'] });
  const allowsTrip = savedEvent === null || canBecomeActivity(detachIfNotRepeating(savedEvent));
  const canJoin = rule === null && allowsTrip;
  return date !== null && (tripId !== null || canJoin) ? (
    <TripPicker eventId={eventId} date={date} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.cardPadding, marginBottom: spacing.cardPadding },
});
