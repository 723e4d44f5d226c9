import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { EventFilter, EventSummary } from '../../domain/eventList/eventListing';
import { useReorderEvent, useRestoreOrder, type ReorderTarget } from '../../hooks/eventOrder';
import type { HomeDispatch } from './homeReducer';

/** Returns a function that moves an event within its list, and reports the result in a snackbar. */
export function useEventReordering(
  filter: EventFilter,
  precedingEventId: string | null,
  dispatch: HomeDispatch,
) {
  const { t } = useTranslation(['home', 'common']);
  const { showSnackbar } = useSnackbar();
  const reorderEvent = useReorderEvent(filter, precedingEventId);
  const { mutate: restoreOrder } = useRestoreOrder();

  function showSaveError() {
    showSnackbar({ message: t('reorder.failed') });
  }

  async function moveAndOfferUndo(
    { id: eventId, list, title }: EventSummary,
    target: ReorderTarget,
  ) {
    const snapshot = await reorderEvent({ list, eventId, ...target });
    if (snapshot === null) {
      return;
    }
    const onPress = () =>
      restoreOrder(snapshot, {
        onSuccess: () => dispatch({ kind: 'showEvent', eventId, list }),
        onError: showSaveError,
      });
    const message =
      'edge' in target
        ? t(`reorder.movedToEdge.${target.edge}`, { title })
        : t('reorder.switchedToCustom');
    showSnackbar({ message, action: { label: t('common:undo'), onPress } });
  }

  return (event: EventSummary, target: ReorderTarget) => {
    moveAndOfferUndo(event, target).catch(showSaveError);
  };
}
