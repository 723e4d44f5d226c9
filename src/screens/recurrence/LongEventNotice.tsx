import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getYear, type LocalDate } from '../../domain/dates';
import { countEventDays } from '../../domain/events/eventDates';
import { isLongerThanPeriod } from '../../domain/events/previewRule';
import type { RecurrenceRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';

export interface LongEventNoticeProps {
  date: LocalDate;
  endDate: LocalDate;
  rule: RecurrenceRule;
  /** Receives `rule` with `endDate` as its `until`. */
  onAccept: (suggestedRule: RecurrenceRule) => void;
}

/** Shown when an event outlasts its period, which almost always means that Until was intended. */
export function LongEventNotice({ date, endDate, rule, onAccept }: LongEventNoticeProps) {
  const { t } = useTranslation('recurrence');
  const { formatMonthDay, formatMonthDayYear } = useFormatter();
  if (!isLongerThanPeriod({ date, endDate }, rule)) {
    return null;
  }
  const formatEndDate = getYear(endDate) === getYear(date) ? formatMonthDay : formatMonthDayYear;
  return (
    <>
      <Notice
        variant="warning"
        message={t('longEvent.message', { dayCount: countEventDays({ date, endDate }) })}
      />
      <Button
        variant="tonal"
        icon="repeat"
        label={t('longEvent.action', { date: formatEndDate(endDate) })}
        onPress={() => onAccept({ ...rule, until: endDate })}
      />
    </>
  );
}
