import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GenreIcon } from '../../components/GenreIcon';
import { Row } from '../../components/Row';
import { calculateCostTotals } from '../../domain/budget/costs';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { createScheduleText } from '../../i18n/scheduleText';
import { spacing, useIsCompactLayout } from '../../theme';
import { TimeColumn, useEventDescription } from '../schedule/DayEventRow';

export interface ActivityRowProps {
  activity: DayEvent;
  onPress: () => void;
}

/** Each amount is the actual, or the budget in a lighter color while nothing is paid. */
export function ActivityRow({ activity, onPress }: ActivityRowProps) {
  const { t } = useTranslation('checklist');
  const formatter = useFormatter();
  const { formatTimeOnDay, formatDayNumber } = createScheduleText(formatter);
  const description = useEventDescription(activity);
  const isCompact = useIsCompactLayout();
  const time = formatTimeOnDay(activity);
  const itemCount = activity.checklistItems.length;
  const doneCount = activity.checklistItems.filter(item => item.isDone).length;
  const details = compact([
    formatDayNumber(activity),
    description,
    doneCount < itemCount && t('cardProgress', { doneCount, count: itemCount }),
  ]);
  const totals = activity.dayNumber === 1 ? calculateCostTotals(activity.budgetItems) : [];
  const totalTexts = createCostText(formatter).formatLabeledTotals(totals);
  const amounts = totals.map(({ currency, budgetMinor, actualMinor }) => (
    <AppText
      key={currency}
      variant="mono"
      color={actualMinor === null ? 'textTertiary' : 'textPrimary'}
      align={isCompact ? undefined : 'right'}
    >
      {formatter.formatMoney(actualMinor ?? budgetMinor, currency)}
    </AppText>
  ));

  return (
    <Row
      aria-label={[activity.title, time, ...details, ...totalTexts].join(', ')}
      title={activity.title}
      subtitle={(isCompact ? [time, ...details] : details).join(' · ')}
      maxLineCount={2}
      leading={
        <View style={styles.leading}>
          {!isCompact && <TimeColumn event={activity} />}
          <GenreIcon iconKey={activity.genre?.iconKey ?? null} />
        </View>
      }
      // `value` wraps below the title, so that long amounts do not narrow it.
      value={isCompact && <View>{amounts}</View>}
      trailing={!isCompact && amounts}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
