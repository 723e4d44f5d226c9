import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListDot } from '../../components/MonthCalendar';
import { SectionLabel } from '../../components/SectionLabel';
import { useToday } from '../../context/TodayProvider';
import type { CostTotal } from '../../domain/budget/costs';
import { addDaysToDate, type LocalDate } from '../../domain/dates';
import { EVENT_LISTS } from '../../domain/events/event';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { spacing } from '../../theme';

export interface DayLabelProps {
  date: LocalDate;
  /** Shown below the label. */
  totals: readonly CostTotal[];
}

/** Names the selected day, beside the legend of the calendar's markers. */
export function DayLabel({ date, totals }: DayLabelProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const relativeNames = {
    [addDaysToDate(today, -1)]: t('yesterday'),
    [today]: t('today'),
    [addDaysToDate(today, 1)]: t('tomorrow'),
  };

  return (
    <View style={styles.label}>
      <SectionLabel
        label={relativeNames[date] ?? formatter.formatMonthDayYear(date)}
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
      {createCostText(formatter)
        .formatLabeledTotals(totals)
        .map(text => (
          <AppText key={text} variant="mono" color="textTertiary" style={styles.total}>
            {text}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { gap: spacing.xxs, marginTop: spacing.lg },
  total: { paddingHorizontal: spacing.xs },
  legend: { flexDirection: 'row', gap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
