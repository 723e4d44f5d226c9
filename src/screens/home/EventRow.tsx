import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { EventCard, type EventCardProps } from './EventCard';
import type { EventRowData } from './eventRows';
import { MonthHeader } from './MonthHeader';

export type EventRowProps = EventRowData & EventCardProps;

// Each query returns new objects, so props are compared by value.
const MemoizedEventCard = memo(EventCard, isEqual);

export function EventRow({ monthHeader, ...cardProps }: EventRowProps) {
  const { event, isDragged, actions } = cardProps;
  const { date } = event;
  return (
    <View>
      {/* A dragged row keeps its height, because the list has already measured it. */}
      <View style={[styles.header, isDragged && styles.hidden]}>
        {monthHeader && (
          <MonthHeader
            summary={monthHeader}
            onPress={date === null ? undefined : () => actions.openMonth(date)}
          />
        )}
      </View>
      <MemoizedEventCard {...cardProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.cardGap },
  hidden: { opacity: 0 },
});
