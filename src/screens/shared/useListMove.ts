import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useSnackbar } from '../../components/Snackbar';
import type { EventList, EventRecord } from '../../domain/events/event';
import { usePayAsBudgeted, useSetActuals } from '../../hooks/costs';
import { useMoveEvent, useUndoMove } from '../../hooks/events';

type MovedEvent = Pick<EventRecord, 'id' | 'title'>;

/**
 * Returns a stable function that moves an event to `list`. Its snackbar offers Undo, and
 * "Paid as budgeted" where that applies. Both work after the calling screen has closed.
 */
export function useListMove(): (event: MovedEvent, list: EventList) => void {
  const { t } = useTranslation(['common', 'home', 'costs']);
  const { showSnackbar } = useSnackbar();
  const { mutateAsync: moveEvent } = useMoveEvent();
  const { mutateAsync: undoMove } = useUndoMove();
  const { mutateAsync: payAsBudgeted } = usePayAsBudgeted();
  const { mutateAsync: setActuals } = useSetActuals();

  function showSaveError() {
    showSnackbar({ message: t('error.save') });
  }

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

  async function moveAndOfferUndo({ id, title }: MovedEvent, list: EventList) {
    const move = await moveEvent({ eventId: id, list });
    if (move) {
      showSnackbar({
        message: t('home:past.moved', { title, list: t(`list.${list}`) }),
        action: createAction(t('undo'), () => undoMove(move.snapshot)),
        secondaryAction: move.isPayableAsBudgeted
          ? createAction(t('costs:paidAsBudgeted'), () => payAndOfferUndo(id))
          : undefined,
      });
    }
  }

  return useLatestCallback((event: MovedEvent, list: EventList) => {
    moveAndOfferUndo(event, list).catch(showSaveError);
  });
}
