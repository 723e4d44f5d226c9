import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import type { EventRecord } from '../../domain/events/event';
import { useDeleteChecklistItem, useRestoreChecklistItem } from '../../hooks/checklist';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';

/** Deletes an item of `event` without a confirmation, and offers Undo after `onDeleted`. */
export function useItemDeletion(event: EventRecord, onDeleted: () => void) {
  const { t } = useTranslation(['checklist', 'common']);
  const { showSnackbar } = useSnackbar();
  const showSaveError = useSaveErrorSnackbar();
  const { mutate, isPending, isError } = useDeleteChecklistItem();
  const { mutateAsync: restoreItem } = useRestoreChecklistItem();

  function deleteItem(item: ChecklistItem) {
    const index = event.checklistItems.findIndex(({ id }) => id === item.id);

    function undoDeletion() {
      restoreItem({ eventId: event.id, item, index }).catch(showSaveError);
    }

    function handleDeleted() {
      onDeleted();
      showSnackbar({
        message: t('deleted', { text: item.text }),
        action: { label: t('common:undo'), onPress: undoDeletion },
      });
    }

    mutate({ eventId: event.id, itemId: item.id }, { onSuccess: handleDeleted });
  }

  return { deleteItem, isPending, isError };
}
