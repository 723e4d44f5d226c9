import { compact, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { countEventDays } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { endsAfterMidnight } from '../../domain/events/eventTimes';
import { useFormatter } from '../../i18n';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useRuleText } from '../recurrence/useRuleText';

export interface DateCardProps {
  event: EventDetails;
}

/** The date, which opens the Day Schedule, and the rule of a repeating event. */
export function DateCard({ event }: DateCardProps) {
  const { t } = useTranslation('detail');
  const formatter = useFormatter();
  const { formatRule } = useRuleText();
  const navigation = useRootNavigation();
  const { date, endDate, startTime, endTime, recurrence } = event;
  const dayCount = countEventDays(event);
  const times = startTime && formatter.formatTimeRange(startTime, endTime);
  const subtitleParts = [
    times && endsAfterMidnight(event, dayCount) ? t('endsNextDay', { times }) : times,
    dayCount > 1 && t('dayCount', { count: dayCount }),
    t(dayCount > 1 ? 'seeFirstDay' : 'seeDay'),
  ];

  return (
    <RowGroup>
      <Row
        icon="calendar-blank-outline"
        tone="green"
        title={
          dayCount > 1
            ? formatter.formatDateRangeWithYear(date, endDate)
            : formatter.formatFullDate(date)
        }
        subtitle={upperFirst(compact(subtitleParts).join(' · '))}
        onPress={() => navigation.navigate('DaySchedule', { date })}
      />
      {recurrence && (
        <Row
          icon="repeat"
          tone="teal"
          title={formatRule(recurrence)}
          subtitle={
            recurrence.until
              ? t('repeatsUntil', { date: formatter.formatMonthDayYear(recurrence.until) })
              : t('repeatsWithoutEnd')
          }
        />
      )}
    </RowGroup>
  );
}
