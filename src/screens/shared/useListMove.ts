import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useSnackbar } from '../../components/Snackbar';
import type { LocalDate } from '../../domain/dates';
import type { EventList, EventRecord } from '../../domain/events/event';
import { usePayAsBudgeted, useSetActuals } from '../../hooks/costs';
import { useMoveEvents, useUndoMove, type EventMove } from '../../hooks/eventMoves';
import { useCountValues } from '../../i18n/useCountValues';
import { useSaveErrorSnackbar } from './useSaveErrorSnackbar';

type MovedEvent = Pick<EventRecord, 'id' | 'title'>;

/** A Someday event moves only with a `date`. */
type MoveToList = (events: readonly MovedEvent[], list: EventList, date?: LocalDate) => void;

/**
 * Returns a function that confirms a move. Its snackbar offers Undo, and "Paid as budgeted" where
 * that applies. Both work after the calling screen has closed.
 */
export function useMoveSnackbar() {
  const { t } = useTranslation(['common', 'home', 'costs']);
  const { showSnackbar } = useSnackbar();
  const showSaveError = useSaveErrorSnackbar();
  const toCountValues = useCountValues();
  const { mutateAsync: undoMove } = useUndoMove();
  const { mutateAsync: payAsBudgeted } = usePayAsBudgeted();
  const { mutateAsync: setActuals } = useSetActuals();

  function createAction(label: string, changeData: () => Promise<void>) {
    return { label, onPress: () => void changeData().catch(showSaveError) };
  }

  async function payAndOfferUndo(eventId: string) {
    const unpaidItems = await payAsBudgeted(eventId);
    showSnackbar({
      message: t('costs:markedAsPaid', { count: unpaidItems.length }),
      action: createAction(t('undo'), () => setActuals({ eventId, actuals: unpaidItems })),
    });
  }

  return (move: EventMove | null, events: readonly MovedEvent[], list: EventList) => {
    const [firstEvent] = events;
    if (!move || !firstEvent) {
      return;
    }
    const listName = t(`list.${list}`);
    showSnackbar({
      message:
        events.length === 1
          ? t('home:past.moved', { title: firstEvent.title, list: listName })
          : t('movedEvents', { ...toCountValues(move.snapshot.events.length), list: listName }),
      action: createAction(t('undo'), () => undoMove(move.snapshot)),
      secondaryAction: move.isPayableAsBudgeted
        ? createAction(t('costs:paidAsBudgeted'), () => payAndOfferUndo(firstEvent.id))
        : undefined,
    });
  };
}

/** Returns a stable function that moves events to `list`, and reports the result in a snackbar. */
export function useListMove(): MoveToList {
  const { mutateAsync: moveEvents } = useMoveEvents();
  const showMoveSnackbar = useMoveSnackbar();
  const showSaveError = useSaveErrorSnackbar();

  return useLatestCallback<MoveToList>((events, list, date) => {
    moveEvents({ eventIds: events.map(event => event.id), list, date })
      .then(move => showMoveSnackbar(move, events, list))
      .catch(showSaveError);
  });
}
