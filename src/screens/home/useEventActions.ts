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
import { useMoveToWent, useUndoMoveToWent } from '../../hooks/events';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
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

function useMoveToWentAction(): EventActions['moveToWent'] {
  const { t } = useTranslation(['home', 'common']);
  const { showSnackbar } = useSnackbar();
  const { mutateAsync: moveToWent } = useMoveToWent();
  const { mutate: undoMove } = useUndoMoveToWent();

  function showSaveError() {
    showSnackbar({ message: t('common:error.save') });
  }

  async function moveAndOfferUndo({ id, title }: EventSummary) {
    const snapshot = await moveToWent(id);
    if (snapshot) {
      const onPress = () => undoMove(snapshot, { onError: showSaveError });
      showSnackbar({
        message: t('past.moved', { title }),
        action: { label: t('common:undo'), onPress },
      });
    }
  }

  return useLatestCallback((event: EventSummary) => {
    moveAndOfferUndo(event).catch(showSaveError);
  });
}

/** The result keeps its identity, so a change of `filter` or `rows` re-renders no card. */
export function useEventActions(filter: EventFilter, { rows, moveEvent }: EventRows): EventActions {
  const { t } = useTranslation('home');
  const { showSnackbar } = useSnackbar();
  const { haptics } = useDependencies();
  const navigation = useRootNavigation();
  const today = useToday();
  const moveToWent = useMoveToWentAction();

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

  return useMemo(
    () => ({ openEvent, openMonth, requestDrag, moveByOffset, moveToEdge, moveToWent }),
    [openEvent, openMonth, requestDrag, moveByOffset, moveToEdge, moveToWent],
  );
}
