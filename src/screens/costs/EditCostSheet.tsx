import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { applyItemEdit, listItemEditScopes, type ItemEdit } from '../../domain/budget/itemEdit';
import type { EventDetails } from '../../domain/events/eventDraft';
import type { SeriesScope } from '../../domain/recurrence/series';
import { useEditBudgetItem } from '../../hooks/costs';
import { useSettings } from '../../hooks/settings';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { SaveScopeSheet } from '../recurrence/SaveScopeSheet';
import { BudgetItemSheet } from './BudgetItemSheet';
import { useItemName } from './useItemName';

export interface EditCostSheetProps {
  event: EventDetails;
  item: BudgetItem;
  onClose: () => void;
}

/** Saves or removes `item` without the Editor. The sheet is open while it is mounted. */
export function EditCostSheet({ event, item, onClose }: EditCostSheetProps) {
  const { t } = useTranslation(['common', 'costs']);
  const getItemName = useItemName();
  const { currency: defaultCurrency } = useSettings();
  const { mutate, isPending, isError } = useEditBudgetItem();
  const editItemOnce = useMutateOnce(mutate, onClose);
  const [pendingEdit, setPendingEdit] = useState<ItemEdit | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal: ItemEdit = { before: item, after: null };

  function saveEdit(edit: ItemEdit, scope: SeriesScope) {
    setIsConfirmingRemoval(false);
    setPendingEdit(null);
    editItemOnce({ eventId: event.id, edit, scope });
  }

  function submitEdit(edit: ItemEdit) {
    if (listItemEditScopes(event, edit).length > 0) {
      setPendingEdit(edit);
    } else if (edit.after === null) {
      setIsConfirmingRemoval(true);
    } else {
      saveEdit(edit, 'thisOne');
    }
  }

  return (
    <>
      <BudgetItemSheet
        item={item}
        suggestedCurrencies={[
          defaultCurrency,
          ...event.budgetItems.map(({ currency }) => currency),
        ]}
        saveLabel={t('save')}
        isSaving={isPending}
        hasSaveFailed={isError}
        onSubmit={editedItem => submitEdit({ before: item, after: editedItem })}
        onRemove={() => submitEdit(removal)}
        onClose={onClose}
      />
      <ConfirmationSheet
        isOpen={isConfirmingRemoval}
        title={t('costs:removeTitle', { name: getItemName(item) })}
        actions={[
          { label: t('remove'), variant: 'danger', onPress: () => saveEdit(removal, 'thisOne') },
        ]}
        onClose={() => setIsConfirmingRemoval(false)}
      />
      {pendingEdit && (
        <SaveScopeSheet
          edit={{
            event,
            draft: applyItemEdit(event, pendingEdit),
            scopes: listItemEditScopes(event, pendingEdit),
          }}
          onSelect={scope => saveEdit(pendingEdit, scope)}
          onClose={() => setPendingEdit(null)}
        />
      )}
    </>
  );
}
