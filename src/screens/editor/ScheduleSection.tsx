import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatePickerSheet } from '../../components/DatePickerSheet';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { useDependencies } from '../../context/ServiceProvider';
import { useToday } from '../../context/TodayProvider';
import type { LocalDate } from '../../domain/dates';
import { calculateEndDate, getEndOffsetDays } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { anchorEditedRule } from '../../domain/events/previewRule';
import type { RecurrenceRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';
import { useValidationMessage } from '../../i18n/useValidationMessage';
import { spacing } from '../../theme';
import { LongEventNotice } from '../recurrence/LongEventNotice';
import { RepeatSheet } from '../recurrence/RepeatSheet';
import { useRuleText } from '../recurrence/useRuleText';
import { useEventForm } from '../shared/useEventForm';

export interface ScheduleSectionProps {
  eventId: string;
  savedEvent: EventDetails | null;
}

type SheetName = 'date' | 'startTime' | 'endDate' | 'repeat';

/** The date, start time, end date and repeat rows, with their sheets. */
export function ScheduleSection({ eventId, savedEvent }: ScheduleSectionProps) {
  const { t } = useTranslation(['editor', 'recurrence', 'common']);
  const { formatDateWithYear, formatMonthDayYear, formatTime } = useFormatter();
  const { formatRule } = useRuleText();
  const getValidationMessage = useValidationMessage();
  const { timePicker } = useDependencies();
  const today = useToday();
  const { control, trigger } = useEventForm();
  const { field: date } = useController({ control, name: 'date' });
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endDate } = useController({ control, name: 'endDate' });
  const { field: rule, fieldState: ruleState } = useController({ control, name: 'recurrence' });
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [pickedEndDate, setPickedEndDate] = useState<LocalDate | null>(null);

  function describeRule(editedRule: RecurrenceRule): string {
    const { until } = editedRule;
    const patternText = formatRule(anchorEditedRule(savedEvent, editedRule, date.value));
    return until === null
      ? patternText
      : t('recurrence:ruleUntil', { rule: patternText, date: formatMonthDayYear(until) });
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  /** Keeps an end date that was picked in this edit and is still valid, or else the duration. */
  function handleDateSelect(selectedDate: LocalDate) {
    const endOffsetDays = getEndOffsetDays({ date: date.value, endDate: endDate.value });
    date.onChange(selectedDate);
    if (pickedEndDate === null || pickedEndDate < selectedDate) {
      setPickedEndDate(null);
      endDate.onChange(calculateEndDate(selectedDate, endOffsetDays));
    }
    void trigger('recurrence');
  }

  function handleEndDateSelect(selectedDate: LocalDate | null) {
    setPickedEndDate(selectedDate);
    endDate.onChange(selectedDate);
  }

  function handleRuleSelect(selectedRule: RecurrenceRule | null) {
    rule.onChange(selectedRule);
    void trigger('recurrence');
  }

  function replaceEndDate(suggestedRule: RecurrenceRule) {
    handleEndDateSelect(null);
    handleRuleSelect(suggestedRule);
  }

  return (
    <View style={styles.section}>
      <RowGroup>
        <Row
          icon="calendar-blank-outline"
          title={t('date')}
          value={formatDateWithYear(date.value)}
          onPress={() => setOpenSheet('date')}
        />
        <Row
          icon="clock-outline"
          title={t('startTime')}
          value={startTime.value ? formatTime(startTime.value) : t('common:none')}
          onPress={() => setOpenSheet('startTime')}
        />
        <Row
          icon="calendar-arrow-right"
          title={t('endDate')}
          value={endDate.value ? formatDateWithYear(endDate.value) : t('common:none')}
          onPress={() => setOpenSheet('endDate')}
        />
        <Row
          icon="repeat"
          title={t('recurrence:title')}
          value={rule.value ? describeRule(rule.value) : t('recurrence:never')}
          color={ruleState.error ? 'error' : undefined}
          onPress={() => setOpenSheet('repeat')}
        />
      </RowGroup>
      <FieldError message={getValidationMessage(ruleState.error)} />
      {rule.value && endDate.value && (
        <LongEventNotice
          date={date.value}
          endDate={endDate.value}
          rule={rule.value}
          onAccept={replaceEndDate}
        />
      )}

      <DatePickerSheet
        isOpen={openSheet === 'date'}
        title={t('date')}
        value={date.value}
        today={today}
        onSelect={handleDateSelect}
        onClose={closeSheet}
      />
      <TimePickerSheet
        isOpen={openSheet === 'startTime'}
        title={t('startTime')}
        timePicker={timePicker}
        value={startTime.value}
        onSelect={startTime.onChange}
        clearAction={{ label: t('removeStartTime'), onPress: () => startTime.onChange(null) }}
        onClose={closeSheet}
      />
      <DatePickerSheet
        isOpen={openSheet === 'endDate'}
        title={t('endDate')}
        value={endDate.value}
        today={today}
        minDate={date.value}
        onSelect={handleEndDateSelect}
        clearAction={
          endDate.value
            ? { label: t('removeEndDate'), onPress: () => handleEndDateSelect(null) }
            : undefined
        }
        onClose={closeSheet}
      />
      {openSheet === 'repeat' && (
        <RepeatSheet
          eventId={eventId}
          date={date.value}
          value={rule.value}
          onSelect={handleRuleSelect}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
