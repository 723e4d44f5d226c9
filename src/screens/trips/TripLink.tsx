import { useTranslation } from 'react-i18next';

import { GenreIcon } from '../../components/GenreIcon';
import { RetryNotice } from '../../components/RetryNotice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useTrip } from '../../hooks/trips';
import { useFormatter } from '../../i18n';
import { isEventRoute } from '../../navigation/useRemoveEventRoutes';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

export interface TripLinkProps {
  tripId: string;
}

/** The row on an activity's Detail that leads to its trip. */
export function TripLink({ tripId }: TripLinkProps) {
  const { t } = useTranslation('trips');
  const { formatDateRangeWithYear } = useFormatter();
  const navigation = useRootNavigation();
  const { data: trip, isError, refetch } = useTrip(tripId);

  function openTrip() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute && isEventRoute(previousRoute, tripId)) {
      navigation.goBack();
    } else {
      navigation.push('EventDetail', { eventId: tripId });
    }
  }

  if (!trip) {
    return isError ? <RetryNotice message={t('field.loadFailed')} onRetry={refetch} /> : null;
  }
  return (
    <RowGroup>
      <Row
        title={t('partOfTrip', { title: trip.title })}
        subtitle={formatDateRangeWithYear(trip.date, trip.endDate)}
        maxLineCount={2}
        leading={<GenreIcon iconKey={trip.genre?.iconKey ?? null} />}
        onPress={openTrip}
      />
    </RowGroup>
  );
}
