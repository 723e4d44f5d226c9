import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GenreIcon } from '../../components/GenreIcon';
import { ListDot } from '../../components/MonthCalendar';
import { Row } from '../../components/Row';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';
import { spacing, useIsCompactLayout } from '../../theme';

export interface DayEventRowProps {
  event: DayEvent;
  onPress: () => void;
}

/** Fits `12:30 pm`, so that the cards align. */
export const TIME_COLUMN_WIDTH = 59;

/** Names the first destination, or the genre of an event without destinations. */
export function useEventDescription({ destinations, genre }: DayEvent): string | null {
  const { t } = useTranslation('schedule');
  const { formatGenreName } = useFormatter();
  const name = destinations[0]?.name;
  if (name === undefined) {
    return genre && formatGenreName(genre);
  }
  const otherCount = destinations.length - 1;
  return otherCount > 0 ? t('moreDestinations', { name, otherCount }) : name;
}

export function TimeColumn({ event }: Pick<DayEventRowProps, 'event'>) {
  const { formatTimeLines } = createScheduleText(useFormatter());
  return (
    <AppText aria-hidden variant="mono" color="textSecondary" style={styles.time}>
      {formatTimeLines(event).join('\n')}
    </AppText>
  );
}

export function DayEventRow({ event, onPress }: DayEventRowProps) {
  const { t } = useTranslation();
  const { formatTimeOnDay, formatDayNumber } = createScheduleText(useFormatter());
  const description = useEventDescription(event);
  const hasTimeColumn = !useIsCompactLayout();
  const time = formatTimeOnDay(event);
  const details = compact([formatDayNumber(event), description]);

  return (
    <View testID="day-event" style={styles.row}>
      {hasTimeColumn && <TimeColumn event={event} />}
      <Card isPadded={false} style={styles.card}>
        <Row
          aria-label={[event.title, time, ...details, t(`list.${event.list}`)].join(', ')}
          title={event.title}
          subtitle={(hasTimeColumn ? details : [time, ...details]).join(' · ')}
          maxLineCount={2}
          leading={<GenreIcon iconKey={event.genre?.iconKey ?? null} />}
          trailing={<ListDot list={event.list} />}
          onPress={onPress}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { minWidth: TIME_COLUMN_WIDTH, textTransform: 'lowercase' },
  card: { flex: 1 },
});
