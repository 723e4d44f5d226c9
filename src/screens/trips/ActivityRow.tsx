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
import { TimeColumn } from '../schedule/TimeColumn';
import { useEventDescription } from '../schedule/useEventDescription';

export interface ActivityRowProps {
  activity: DayEvent;
  onPress: () => void;
}

/** In characters. A column of longer amounts would leave the title too little width. */
const MAX_AMOUNT_COLUMN_LENGTH = 9;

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
  const amounts = totals.map(({ currency, budgetMinor, actualMinor }) => ({
    text: formatter.formatMoney(actualMinor ?? budgetMinor, currency),
    isPaid: actualMinor !== null,
  }));
  const hasAmountColumn =
    !isCompact && amounts.every(({ text }) => text.length <= MAX_AMOUNT_COLUMN_LENGTH);
  const amountLines = amounts.length > 0 && (
    <View style={hasAmountColumn && styles.amountColumn}>
      {amounts.map(({ text, isPaid }, index) => (
        <AppText key={index} variant="mono" color={isPaid ? 'textPrimary' : 'textTertiary'}>
          {text}
        </AppText>
      ))}
    </View>
  );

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
      value={!hasAmountColumn && amountLines}
      trailing={hasAmountColumn && amountLines}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  amountColumn: { alignItems: 'flex-end' },
});
