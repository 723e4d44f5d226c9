import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DatePickerSheet } from '../../components/DatePickerSheet';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, SheetRowGroup } from '../../components/Sheet';
import { useToday } from '../../context/TodayProvider';
import type { LocalDate } from '../../domain/dates';
import { previewRule } from '../../domain/events/previewRule';
import {
  FREQUENCIES,
  selectRuleFields,
  type Frequency,
  type RecurrenceRule,
} from '../../domain/recurrence/rule';
import { useSavedEvent } from '../../hooks/events';
import { useFormatter } from '../../i18n';
import { IntervalRow } from './IntervalRow';
import { OccurrencePreview } from './OccurrencePreview';
import { RepeatByOptions } from './RepeatByOptions';
import { useRuleText } from './useRuleText';

export interface RepeatSheetProps {
  eventId: string;
  /** The date of the edited event, which may differ from the saved one. */
  date: LocalDate;
  value: RecurrenceRule | null;
  /** Called after `onClose`. Null means that the event does not repeat. */
  onSelect: (rule: RecurrenceRule | null) => void;
  onClose: () => void;
}

const DEFAULT_RULE: RecurrenceRule = {
  freq: 'monthly',
  interval: 1,
  repeatBy: 'dayOfMonth',
  until: null,
};

/** Edits a recurrence rule. The sheet is open while the component is mounted. */
export function RepeatSheet({ eventId, date, value, onSelect, onClose }: RepeatSheetProps) {
  const { t } = useTranslation(['recurrence', 'common']);
  const { formatDateWithYear } = useFormatter();
  const { formatFailure } = useRuleText();
  const today = useToday();
  const { data: saved = null, isFetched, isError, refetch } = useSavedEvent(eventId);
  const [editedRule, setEditedRule] = useState(value);
  const [isUntilOpen, setIsUntilOpen] = useState(false);

  const savedRule = saved?.series?.recurrence ?? null;
  // After "Do not repeat", the sheet offers to resume the series.
  const rule = editedRule ?? { ...selectRuleFields(savedRule ?? DEFAULT_RULE), until: null };
  const { laterDates, failure } = previewRule(saved, rule, date, today);

  function updateRule(changes: Partial<RecurrenceRule>) {
    setEditedRule({ ...rule, ...changes });
  }

  function handleFrequencyChange(freq: Frequency) {
    updateRule({ freq, repeatBy: freq === 'weekly' ? 'dayOfMonth' : rule.repeatBy });
  }

  function handleSelect(selectedRule: RecurrenceRule | null) {
    onClose();
    onSelect(selectedRule);
  }

  function renderPreview() {
    if (isError) {
      return <RetryNotice message={t('countFailed')} onRetry={refetch} />;
    }
    if (failure) {
      return <Notice variant="error" message={formatFailure(failure)} />;
    }
    return <OccurrencePreview dates={laterDates} isOpenEnded={rule.until === null} />;
  }

  return (
    <>
      <Sheet isOpen={isFetched} title={t('title')} onClose={onClose}>
        <SegmentedControl
          role="radiogroup"
          aria-label={t('frequencyLabel')}
          options={FREQUENCIES.map(freq => ({ value: freq, label: t(`frequency.${freq}`) }))}
          value={rule.freq}
          onChange={handleFrequencyChange}
        />
        <SheetRowGroup>
          <IntervalRow rule={rule} onChange={interval => updateRule({ interval })} />
          <Row
            icon="calendar-end-outline"
            title={t('until')}
            value={rule.until === null ? t('noUntil') : formatDateWithYear(rule.until)}
            onPress={() => setIsUntilOpen(true)}
          />
        </SheetRowGroup>
        {rule.freq !== 'weekly' && (
          <RepeatByOptions
            savedEvent={saved && { date: saved.event.date, recurrence: savedRule }}
            date={date}
            rule={rule}
            onChange={repeatBy => updateRule({ repeatBy })}
          />
        )}
        {renderPreview()}
        <Button
          label={t('common:done')}
          isDisabled={failure !== undefined}
          onPress={() => handleSelect(rule)}
        />
        {value && (
          <Button variant="outline" label={t('remove')} onPress={() => handleSelect(null)} />
        )}
      </Sheet>
      <DatePickerSheet
        isOpen={isUntilOpen}
        title={t('until')}
        value={rule.until}
        today={today}
        minDate={date}
        onSelect={until => updateRule({ until })}
        clearAction={{ label: t('noUntil'), onPress: () => updateRule({ until: null }) }}
        onClose={() => setIsUntilOpen(false)}
      />
    </>
  );
}
