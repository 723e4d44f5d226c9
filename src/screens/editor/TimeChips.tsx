import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldChip } from '../../components/FieldChip';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { useDependencies } from '../../context/ServiceProvider';
import type { LocalTime } from '../../domain/dates';
import { countEventDays } from '../../domain/events/eventDates';
import {
  calculateEndTime,
  endsAfterMidnight,
  suggestEndTime,
} from '../../domain/events/eventTimes';
import { useFormatter } from '../../i18n';
import { useEventForm } from '../shared/useEventForm';

/** The start time and, once that is set, the end time, with their pickers. */
export function TimeChips() {
  const { t } = useTranslation(['editor', 'common']);
  const { formatTime } = useFormatter();
  const { timePicker } = useDependencies();
  const { control, getValues } = useEventForm();
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endTime } = useController({ control, name: 'endTime' });
  const endsNextDay = useWatch({
    control,
    compute: values => endsAfterMidnight(values, countEventDays(values)),
  });
  const [openSheet, setOpenSheet] = useState<'startTime' | 'endTime' | null>(null);

  function handleStartTimeSelect(time: LocalTime | null) {
    endTime.onChange(calculateEndTime(getValues(), time));
    startTime.onChange(time);
  }

  return (
    <>
      <FieldChip
        icon="clock-outline"
        fieldName={t('startTime')}
        placeholder={t('common:time')}
        valueText={startTime.value && formatTime(startTime.value)}
        onPress={() => setOpenSheet('startTime')}
      />
      {startTime.value !== null && (
        <FieldChip
          icon={endTime.value ? 'clock-end' : 'plus'}
          fieldName={t('endTime')}
          valueText={
            endTime.value &&
            t(endsNextDay ? 'untilNextDay' : 'until', { end: formatTime(endTime.value) })
          }
          onPress={() => setOpenSheet('endTime')}
        />
      )}
      <TimePickerSheet
        isOpen={openSheet === 'startTime'}
        title={t('startTime')}
        timePicker={timePicker}
        value={startTime.value}
        onSelect={handleStartTimeSelect}
        clearAction={{ label: t('removeStartTime'), onPress: () => handleStartTimeSelect(null) }}
        onClose={() => setOpenSheet(null)}
      />
      <TimePickerSheet
        isOpen={openSheet === 'endTime'}
        title={t('endTime')}
        timePicker={timePicker}
        value={endTime.value}
        defaultValue={startTime.value ? suggestEndTime(startTime.value) : undefined}
        onSelect={endTime.onChange}
        clearAction={{ label: t('removeEndTime'), onPress: () => endTime.onChange(null) }}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
