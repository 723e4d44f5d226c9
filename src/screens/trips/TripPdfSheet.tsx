import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import { useToday } from '../../context/TodayProvider';
import type { DatedEvent } from '../../domain/events/event';
import { listTripDates } from '../../domain/trips/tripDays';
import type { PdfSubject } from '../../hooks/schedule';
import { useActivities } from '../../hooks/trips';
import { useFormatter } from '../../i18n';
import { formatTripDay } from '../../i18n/tripText';

export interface TripPdfSheetProps {
  trip: DatedEvent;
  onSelect: (subject: PdfSubject) => void;
  onClose: () => void;
}

export function TripPdfSheet({ trip, onSelect, onClose }: TripPdfSheetProps) {
  const { t } = useTranslation('trips');
  const formatter = useFormatter();
  const today = useToday();
  const { data: activities = [] } = useActivities(trip.id);
  const dayActions = listTripDates(trip, activities, today).map((date): MenuAction => ({
    label: formatter.formatDate(date),
    subtitle: formatTripDay(formatter, trip, date),
    icon: 'calendar-blank-outline',
    onPress: () => onSelect({ date }),
  }));

  return (
    <MenuSheet
      isOpen
      onClose={onClose}
      title={t('pdf.sheetTitle')}
      actions={[
        {
          label: t('pdf.wholeTrip'),
          subtitle: formatter.formatDateRangeWithYear(trip.date, trip.endDate),
          icon: 'bag-suitcase-outline',
          onPress: () => onSelect({ trip }),
        },
        ...dayActions,
      ]}
    />
  );
}
