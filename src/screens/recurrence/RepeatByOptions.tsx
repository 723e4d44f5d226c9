import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { SelectionRow } from '../../components/SelectionRow';
import { SheetRowGroup } from '../../components/Sheet';
import type { LocalDate } from '../../domain/dates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { anchorEditedRule } from '../../domain/events/previewRule';
import {
  listRepeatByOptions,
  type RecurrenceRule,
  type RepeatBy,
} from '../../domain/recurrence/rule';
import { useRuleText } from './useRuleText';

export interface RepeatByOptionsProps {
  savedEvent: Pick<EventDetails, 'date' | 'recurrence'> | null;
  date: LocalDate;
  rule: RecurrenceRule;
  onChange: (repeatBy: RepeatBy) => void;
}

/** Offers the ways to describe `date`: day 23, the fourth Tuesday or the last Tuesday. */
export function RepeatByOptions({ savedEvent, date, rule, onChange }: RepeatByOptionsProps) {
  const { t } = useTranslation('recurrence');
  const { formatRuleDay } = useRuleText();
  const selectedOption = anchorEditedRule(savedEvent, rule, date).repeatBy;

  function formatOption(repeatBy: RepeatBy): string {
    const day = formatRuleDay(anchorEditedRule(savedEvent, { ...rule, repeatBy }, date));
    return t('repeatByOption', { day });
  }

  return (
    <SheetRowGroup role="radiogroup" aria-label={t('repeatByLabel')}>
      {union(listRepeatByOptions(rule.freq, date), [selectedOption]).map(repeatBy => (
        <SelectionRow
          key={repeatBy}
          icon={repeatBy === 'dayOfMonth' ? 'calendar-today-outline' : 'calendar-week-outline'}
          title={formatOption(repeatBy)}
          isSelected={repeatBy === selectedOption}
          onPress={() => onChange(repeatBy)}
        />
      ))}
    </SheetRowGroup>
  );
}
