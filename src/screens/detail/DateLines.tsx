import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { countEventDays, type Dated } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { endsAfterMidnight } from '../../domain/events/eventTimes';
import type { AnchoredRule } from '../../domain/recurrence/rule';
import { isTrip } from '../../domain/trips/tripLink';
import { useFormatter } from '../../i18n';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { useRuleText } from '../recurrence/useRuleText';
import { DateLink } from './DateLink';

export interface DateLinesProps {
  event: Dated<EventDetails>;
}

/** The date, which opens the Day Schedule, and the rule of a repeating event. */
export function DateLines({ event }: DateLinesProps) {
  const { t } = useTranslation(['detail', 'trips']);
  const formatter = useFormatter();
  const { formatRule } = useRuleText();
  const navigation = useRootNavigation();
  const { date, endDate, startTime, endTime, recurrence } = event;
  const dayCount = countEventDays(event);
  const times = startTime && formatter.formatTimeRange(startTime, endTime);
  const dateText = compact([
    formatter.formatDateRangeWithYear(date, endDate),
    times && endsAfterMidnight(event, dayCount) ? t('endsNextDay', { times }) : times,
    isTrip(event)
      ? t('trips:activityCount', { count: event.activityCount })
      : dayCount > 1 && t('dayCount', { count: dayCount }),
  ]).join(' · ');

  function formatRuleWithEnd(rule: AnchoredRule): string {
    const endText = rule.until
      ? t('repeatsUntil', { date: formatter.formatMonthDayYear(rule.until) })
      : t('repeatsWithoutEnd');
    return `${formatRule(rule)} · ${endText}`;
  }

  return (
    <>
      <DateLink
        text={dateText}
        actionName={t(dayCount > 1 ? 'seeFirstDay' : 'seeDay')}
        onPress={() => navigation.navigate('DaySchedule', { date })}
      />
      {recurrence && (
        <View style={styles.ruleLine}>
          <Icon name="repeat" size={16} color="textTertiary" />
          <AppText variant="value" color="textSecondary" style={styles.text}>
            {formatRuleWithEnd(recurrence)}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  text: { flexShrink: 1 },
});
