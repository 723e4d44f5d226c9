import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListDot } from '../../components/MonthCalendar';
import { SectionLabel } from '../../components/SectionLabel';
import { useToday } from '../../context/TodayProvider';
import { addDaysToDate, type LocalDate } from '../../domain/dates';
import { EVENT_LISTS } from '../../domain/events/event';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export interface DayLabelProps {
  date: LocalDate;
}

/** Names the selected day, beside the legend of the calendar's markers. */
export function DayLabel({ date }: DayLabelProps) {
  const { t } = useTranslation();
  const { formatMonthDayYear } = useFormatter();
  const today = useToday();
  const relativeNames = {
    [addDaysToDate(today, -1)]: t('yesterday'),
    [today]: t('today'),
    [addDaysToDate(today, 1)]: t('tomorrow'),
  };

  return (
    <SectionLabel
      label={relativeNames[date] ?? formatMonthDayYear(date)}
      style={styles.label}
      trailing={
        <View aria-hidden style={styles.legend}>
          {EVENT_LISTS.map(list => (
            <View key={list} style={styles.legendEntry}>
              <ListDot list={list} />
              <AppText variant="sectionLabel" color="textTertiary">
                {t(`list.${list}`)}
              </AppText>
            </View>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.lg },
  legend: { flexDirection: 'row', gap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
