import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';

export interface TimeColumnProps {
  event: DayEvent;
}

/** Fits `12:30 pm`, so that the cards align. */
export const TIME_COLUMN_WIDTH = 59;

export function TimeColumn({ event }: TimeColumnProps) {
  const { formatTimeLines } = createScheduleText(useFormatter());
  return (
    <AppText aria-hidden variant="mono" color="textSecondary" style={styles.time}>
      {formatTimeLines(event).join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: TIME_COLUMN_WIDTH, textTransform: 'lowercase' },
});
