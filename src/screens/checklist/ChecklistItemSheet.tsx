import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '../../components/DatePickerSheet';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { useDependencies } from '../../context/ServiceProvider';
import { useToday } from '../../context/TodayProvider';
import { createChecklistFormSchema, splitItemTexts } from '../../domain/checklist/checklistForm';
import { MAX_CHECKLIST_ITEM_COUNT, type ChecklistItem } from '../../domain/checklist/checklistItem';
import type { EventRecord } from '../../domain/events/event';
import { createId } from '../../domain/ids';
import { useSaveChecklistItems } from '../../hooks/checklist';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { DeadlineFields, type DeadlineFieldName } from './DeadlineFields';
import { useItemDeletion } from './useItemDeletion';
import { usePermissionNotice } from './usePermissionNotice';

export interface ChecklistItemSheetProps {
  event: EventRecord;
  /** The item to edit. Without one, the sheet adds items. */
  item?: ChecklistItem;
  onClose: () => void;
}

/** Saves one item for each line of its text. The sheet is open while it is mounted. */
export function ChecklistItemSheet({ event, item, onClose }: ChecklistItemSheetProps) {
  const { t } = useTranslation('checklist');
  const { timePicker } = useDependencies();
  const today = useToday();
  const permissionNotice = usePermissionNotice(item);
  const [openPicker, setOpenPicker] = useState<DeadlineFieldName | null>(null);

  const otherItemCount = event.checklistItems.length - (item ? 1 : 0);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createChecklistFormSchema(MAX_CHECKLIST_ITEM_COUNT - otherItemCount)),
    defaultValues: {
      texts: item?.text ?? '',
      dueDate: item?.dueDate ?? null,
      dueTime: item?.dueTime ?? null,
    },
  });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const itemCount = useWatch({ control, compute: ({ texts }) => splitItemTexts(texts).length });

  const saveMutation = useSaveChecklistItems();
  const saveOnce = useMutateOnce(saveMutation.mutate, onClose);
  const deletion = useItemDeletion(event, onClose);

  function handleSave() {
    const itemId = item?.id ?? createId();
    void handleSubmit(values => saveOnce({ ...values, eventId: event.id, itemId }))();
  }

  function removeDueDate() {
    dueTime.onChange(null);
    dueDate.onChange(null);
  }

  return (
    <>
      <FormSheet
        title={t(item ? 'edit' : 'add')}
        hasChanges={formState.isDirty}
        isSaving={saveMutation.isPending}
        hasSaveFailed={saveMutation.isError || deletion.isError}
        saveLabel={itemCount > 1 ? t('saveSeveral', { itemCount }) : undefined}
        secondaryAction={
          item && {
            label: t('delete'),
            variant: 'danger',
            isLoading: deletion.isPending,
            onPress: () => deletion.deleteItem(item),
          }
        }
        onSave={handleSave}
        onClose={onClose}
      >
        <FormTextField
          multiline
          isLabelHidden
          autoFocus={!item}
          control={control}
          name="texts"
          label={t('text')}
          placeholder={t('placeholder')}
        />
        <DeadlineFields
          dueDate={dueDate.value}
          dueTime={dueTime.value}
          hasNotificationHint={!item?.isDone && !permissionNotice}
          onPressField={setOpenPicker}
        />
        {permissionNotice && dueDate.value !== null && (
          <Notice variant="warning" {...permissionNotice} />
        )}
      </FormSheet>
      <DatePickerSheet
        isOpen={openPicker === 'dueDate'}
        title={t('dueDate')}
        value={dueDate.value}
        today={today}
        onSelect={dueDate.onChange}
        clearAction={
          dueDate.value ? { label: t('removeDueDate'), onPress: removeDueDate } : undefined
        }
        onClose={() => setOpenPicker(null)}
      />
      <TimePickerSheet
        isOpen={openPicker === 'dueTime'}
        title={t('dueTime')}
        timePicker={timePicker}
        value={dueTime.value}
        onSelect={dueTime.onChange}
        clearAction={{ label: t('removeDueTime'), onPress: () => dueTime.onChange(null) }}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
