import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '../../components/DatePickerSheet';
import type { EventRecord } from '../../domain/events/event';
import { DateLink } from './DateLink';
import { useRescheduling } from './useRescheduling';

export interface SomedayLineProps {
  event: EventRecord;
}

/** Replaces the date of a Someday event, and opens the picker that sets it. */
export function SomedayLine({ event }: SomedayLineProps) {
  const { t } = useTranslation(['detail', 'common']);
  const { pickerProps, openPicker } = useRescheduling(event);
  return (
    <>
      <DateLink
        text={t('common:noDate')}
        actionName={t('reschedule.chooseDate')}
        onPress={openPicker}
      />
      <DatePickerSheet {...pickerProps} />
    </>
  );
}
