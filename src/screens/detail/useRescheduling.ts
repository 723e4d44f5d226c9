import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerSheetProps } from '../../components/DatePickerSheet';
import { useSnackbar } from '../../components/Snackbar';
import { useToday } from '../../context/TodayProvider';
import type { LocalDate } from '../../domain/dates';
import type { EventRecord } from '../../domain/events/event';
import { useRescheduleEvent, useUndoReschedule } from '../../hooks/eventMoves';
import { useFormatter } from '../../i18n';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';

/** Saves another date for `event`, or none, and offers Undo. */
export function useRescheduling(event: EventRecord) {
  const { t } = useTranslation(['detail', 'common']);
  const { formatDateWithYear } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const showSaveError = useSaveErrorSnackbar();
  const today = useToday();
  const { mutateAsync: rescheduleEvent } = useRescheduleEvent();
  const { mutateAsync: undoReschedule } = useUndoReschedule();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function saveAndOfferUndo(date: LocalDate | null) {
    await rescheduleEvent({ eventId: event.id, date });
    const dateText = date === null ? t('common:someday') : formatDateWithYear(date);
    const onPress = () => void undoReschedule(event).catch(showSaveError);
    showSnackbar({
      message: t('reschedule.saved', { title: event.title, date: dateText }),
      action: { label: t('common:undo'), onPress },
    });
  }

  function saveDate(date: LocalDate | null) {
    saveAndOfferUndo(date).catch(showSaveError);
  }

  const pickerProps: DatePickerSheetProps = {
    isOpen: isPickerOpen,
    title: t('reschedule.chooseDate'),
    value: null,
    today,
    onSelect: saveDate,
    onClose: () => setIsPickerOpen(false),
  };

  return { pickerProps, openPicker: () => setIsPickerOpen(true), clearDate: () => saveDate(null) };
}
