import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { countEventDays } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { canHaveActivities } from '../../domain/trips/tripLink';
import { useRemoveEventRoutes } from '../../navigation/useRemoveEventRoutes';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useAddToCalendarAction } from '../exchange/useAddToCalendarAction';
import { DeleteEventSheet } from '../recurrence/DeleteEventSheet';
import { useListMove } from '../shared/useListMove';
import { WentDateSheet } from '../shared/WentDateSheet';
import { ExistingEventsSheet } from '../trips/ExistingEventsSheet';

export interface DetailMenuProps {
  event: EventDetails;
}

export function DetailMenu({ event }: DetailMenuProps) {
  const { t } = useTranslation(['detail', 'editor', 'common', 'trips']);
  const navigation = useRootNavigation();
  const removeEventRoutes = useRemoveEventRoutes();
  const addToCalendarAction = useAddToCalendarAction(event);
  const moveToList = useListMove();
  const otherList = event.list === 'went' ? 'want' : 'went';
  const trip = canHaveActivities(event) ? event : null;
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'wentDate' | 'existingEvents' | 'deletion' | null
  >(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={event.title}
        actions={compact([
          event.tripId === null && {
            label: t('moveTo', { list: t(`common:list.${otherList}`) }),
            icon: 'swap-horizontal',
            onPress: () =>
              event.date === null ? setOpenSheet('wentDate') : moveToList([event], otherList),
          },
          trip &&
            countEventDays(trip) === 1 && {
              label: t('trips:addActivity'),
              icon: 'plus',
              onPress: () =>
                navigation.navigate('EventEditor', {
                  list: trip.list,
                  date: trip.date,
                  tripId: trip.id,
                }),
            },
          trip && {
            label: t('trips:existing.title'),
            icon: 'playlist-plus',
            onPress: () => setOpenSheet('existingEvents'),
          },
          addToCalendarAction,
          {
            label: t('editor:deletion.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('deletion'),
          },
        ])}
      />
      <WentDateSheet
        isOpen={openSheet === 'wentDate'}
        onSelect={date => moveToList([event], 'went', date)}
        onClose={() => setOpenSheet(null)}
      />
      {trip && openSheet === 'existingEvents' && (
        <ExistingEventsSheet trip={trip} onClose={() => setOpenSheet(null)} />
      )}
      <DeleteEventSheet
        event={event}
        isOpen={openSheet === 'deletion'}
        onClose={() => setOpenSheet(null)}
        onDeleted={() => removeEventRoutes(event)}
      />
    </>
  );
}
