import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DatePickerSheet } from '../../components/DatePickerSheet';
import { FieldChip } from '../../components/FieldChip';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { useToday } from '../../context/TodayProvider';
import type { LocalDate } from '../../domain/dates';
import { calculateEndDate, getEndOffsetDays } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { anchorEditedRule } from '../../domain/events/previewRule';
import { canBecomeSomeday } from '../../domain/events/someday';
import { detachIfNotRepeating } from '../../domain/recurrence/planSeriesExit';
import type { RecurrenceRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';
import { useValidationMessage } from '../../i18n/useValidationMessage';
import { spacing } from '../../theme';
import { LongEventNotice } from '../recurrence/LongEventNotice';
import { RepeatSheet } from '../recurrence/RepeatSheet';
import { useRuleText } from '../recurrence/useRuleText';
import { useEventForm } from '../shared/useEventForm';
import { TimeChips } from './TimeChips';
import { TripField } from './TripField';

export interface ScheduleSectionProps {
  eventId: string;
  savedEvent: EventDetails | null;
}

type SheetName = 'date' | 'endDate' | 'repeat';

/** One card with the date, chips for the times, end date and repeat rule, and the trip. */
export function ScheduleSection({ eventId, savedEvent }: ScheduleSectionProps) {
  const { t } = useTranslation(['editor', 'common', 'recurrence']);
  const { formatDateWithYear, formatDateRangeWithYear, formatMonthDayYear } = useFormatter();
  const { formatRule } = useRuleText();
  const getValidationMessage = useValidationMessage();
  const today = useToday();
  const { control, trigger, getFieldState, setValue } = useEventForm();
  const { field: date } = useController({ control, name: 'date' });
  const { field: endDate } = useController({ control, name: 'endDate' });
  const { field: rule, fieldState: ruleState } = useController({ control, name: 'recurrence' });
  const [list, tripId] = useWatch({ control, name: ['list', 'tripId'] });
  const allowsSomeday = savedEvent === null || canBecomeSomeday(detachIfNotRepeating(savedEvent));
  const canClearDate = list === 'want' && tripId === null && allowsSomeday;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [pickedEndDate, setPickedEndDate] = useState<LocalDate | null>(null);

  function describeRule(editedRule: RecurrenceRule, startDate: LocalDate): string {
    const { until } = editedRule;
    const patternText = formatRule(anchorEditedRule(savedEvent, editedRule, startDate));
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
    const hasDefaultList =
      savedEvent === null && tripId === null && !getFieldState('list').isTouched;
    if (hasDefaultList && selectedDate > today) {
      setValue('list', 'want');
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

  function clearDate() {
    setValue('endTime', null);
    setValue('startTime', null);
    handleEndDateSelect(null);
    handleRuleSelect(null);
    date.onChange(null);
  }

  function replaceEndDate(suggestedRule: RecurrenceRule) {
    handleEndDateSelect(null);
    handleRuleSelect(suggestedRule);
  }

  return (
    <View style={styles.section}>
      <Card isPadded={false}>
        <Row
          icon="calendar-blank-outline"
          title={t('date')}
          value={formatDateRangeWithYear(date.value, null)}
          onPress={() => setOpenSheet('date')}
        />
        {date.value !== null && (
          <View style={styles.chips}>
            <TimeChips />
            <FieldChip
              icon={endDate.value ? 'calendar-arrow-right' : 'plus'}
              fieldName={t('endDate')}
              valueText={endDate.value && formatDateWithYear(endDate.value)}
              onPress={() => setOpenSheet('endDate')}
            />
            {tripId === null && (
              <FieldChip
                icon="repeat"
                fieldName={t('recurrence:title')}
                valueText={rule.value && describeRule(rule.value, date.value)}
                emptyValueText={t('recurrence:never')}
                onPress={() => setOpenSheet('repeat')}
              />
            )}
          </View>
        )}
        <TripField eventId={eventId} savedEvent={savedEvent} />
      </Card>
      <FieldError message={getValidationMessage(ruleState.error)} />
      {date.value && rule.value && endDate.value && (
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
        clearAction={canClearDate ? { label: t('common:noDate'), onPress: clearDate } : undefined}
        onClose={closeSheet}
      />
      <DatePickerSheet
        isOpen={openSheet === 'endDate'}
        title={t('endDate')}
        value={endDate.value}
        today={today}
        minDate={date.value ?? undefined}
        onSelect={handleEndDateSelect}
        clearAction={
          endDate.value
            ? { label: t('removeEndDate'), onPress: () => handleEndDateSelect(null) }
            : undefined
        }
        onClose={closeSheet}
      />
      {openSheet === 'repeat' && date.value && (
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
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.cardPadding,
    paddingBottom: spacing.sm,
  },
});
