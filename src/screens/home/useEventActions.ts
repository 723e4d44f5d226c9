import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import { useToday } from '../../context/TodayProvider';
import { getYearMonth, type LocalDate } from '../../domain/dates';
import {
  findReorderRestriction,
  type EventFilter,
  type EventSummary,
} from '../../domain/eventList/eventListing';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useListMove } from '../shared/useListMove';
import type { EventRows } from './useEventRows';

export interface EventActions {
  openEvent: (screenName: 'EventDetail' | 'EventEditor', eventId: string) => void;
  /** Opens the Day Schedule in the month of `date`. */
  openMonth: (date: LocalDate) => void;
  /** Calls `startDrag`, or shows the reorder restriction in a snackbar. */
  requestDrag: (startDrag: () => void) => void;
  moveByOffset: (eventId: string, offset: -1 | 1) => void;
  moveToEdge: (event: EventSummary, edge: 'top' | 'bottom') => void;
  moveToWent: (event: EventSummary) => void;
}

/** The result keeps its identity, so a change of `filter` or `rows` re-renders no card. */
export function useEventActions(filter: EventFilter, { rows, moveEvent }: EventRows): EventActions {
  const { t } = useTranslation('home');
  const { showSnackbar } = useSnackbar();
  const { haptics } = useDependencies();
  const navigation = useRootNavigation();
  const today = useToday();
  const moveToList = useListMove();

  function runIfReorderable(reorder: () => void) {
    const restriction = findReorderRestriction(filter);
    if (restriction === null) {
      reorder();
    } else {
      showSnackbar({ message: t(`reorder.restriction.${restriction}`) });
    }
  }

  const openEvent = useLatestCallback<EventActions['openEvent']>((screenName, eventId) => {
    // Another screen can open during the double-tap interval.
    if (navigation.isFocused()) {
      navigation.navigate(screenName, { eventId });
    }
  });

  const openMonth = useLatestCallback((date: LocalDate) => {
    const isCurrentMonth = getYearMonth(date) === getYearMonth(today);
    navigation.navigate('DaySchedule', { date: isCurrentMonth ? today : date });
  });

  const requestDrag = useLatestCallback((startDrag: () => void) =>
    runIfReorderable(() => {
      haptics.triggerImpact();
      startDrag();
    }),
  );

  const moveByOffset = useLatestCallback((eventId: string, offset: number) =>
    runIfReorderable(() => {
      const index = rows.findIndex(row => row.event.id === eventId);
      const [event, targetEvent] = [rows[index]?.event, rows[index + offset]?.event];
      if (event && targetEvent) {
        moveEvent(event, { targetEventId: targetEvent.id });
        const messageKey = offset < 0 ? 'reorder.movedAbove' : 'reorder.movedBelow';
        AccessibilityInfo.announceForAccessibility(t(messageKey, { title: targetEvent.title }));
      }
    }),
  );

  const moveToEdge = useLatestCallback<EventActions['moveToEdge']>((event, edge) =>
    runIfReorderable(() => moveEvent(event, { edge })),
  );

  const moveToWent = useLatestCallback((event: EventSummary) => moveToList([event], 'went'));

  return useMemo(
    () => ({ openEvent, openMonth, requestDrag, moveByOffset, moveToEdge, moveToWent }),
    [openEvent, openMonth, requestDrag, moveByOffset, moveToEdge, moveToWent],
  );
}
