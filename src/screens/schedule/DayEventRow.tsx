import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { GenreIcon } from '../../components/GenreIcon';
import { ListDot } from '../../components/MonthCalendar';
import { Row } from '../../components/Row';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';
import { spacing, useIsCompactLayout } from '../../theme';
import { TimeColumn } from './TimeColumn';
import { useEventDescription } from './useEventDescription';

export interface DayEventRowProps {
  event: DayEvent;
  onPress: () => void;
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
  card: { flex: 1 },
});
