import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { countEventDays, type Dated } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { endsAfterMidnight } from '../../domain/events/eventTimes';
import type { AnchoredRule } from '../../domain/recurrence/rule';
import { useFormatter } from '../../i18n';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { sizes, spacing } from '../../theme';
import { useRuleText } from '../recurrence/useRuleText';

export interface DateLinesProps {
  event: Dated<EventDetails>;
}

/** The date, which opens the Day Schedule, and the rule of a repeating event. */
export function DateLines({ event }: DateLinesProps) {
  const { t } = useTranslation('detail');
  const formatter = useFormatter();
  const { formatRule } = useRuleText();
  const navigation = useRootNavigation();
  const { date, endDate, startTime, endTime, recurrence } = event;
  const dayCount = countEventDays(event);
  const times = startTime && formatter.formatTimeRange(startTime, endTime);
  const dateText = compact([
    formatter.formatDateRangeWithYear(date, endDate),
    times && endsAfterMidnight(event, dayCount) ? t('endsNextDay', { times }) : times,
    dayCount > 1 && t('dayCount', { count: dayCount }),
  ]).join(' · ');

  function formatRuleWithEnd(rule: AnchoredRule): string {
    const endText = rule.until
      ? t('repeatsUntil', { date: formatter.formatMonthDayYear(rule.until) })
      : t('repeatsWithoutEnd');
    return `${formatRule(rule)} · ${endText}`;
  }

  return (
    <>
      <PressableSurface
        aria-label={`${dateText}, ${t(dayCount > 1 ? 'seeFirstDay' : 'seeDay')}`}
        onPress={() => navigation.navigate('DaySchedule', { date })}
        style={[styles.line, styles.dateLine]}
      >
        <AppText variant="value" color="textSecondary" style={styles.text}>
          {dateText}
        </AppText>
        <Icon name="chevron-right" size={18} color="textTertiary" />
      </PressableSurface>
      {recurrence && (
        <View style={[styles.line, styles.ruleLine]}>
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
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dateLine: { minHeight: sizes.touchTarget },
  ruleLine: { paddingBottom: spacing.md },
  text: { flexShrink: 1 },
});
