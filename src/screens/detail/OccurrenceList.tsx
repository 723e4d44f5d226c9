import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { Divider } from '../../components/Divider';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useBottomInset } from '../../components/Screen';
import type { EventSummary } from '../../domain/eventList/eventListing';
import type { Occurrence } from '../../domain/recurrence/series';
import { useOccurrences } from '../../hooks/events/useOccurrences';
import { spacing } from '../../theme';
import { OccurrenceRow } from './OccurrenceRow';

export interface OccurrenceListProps {
  occurrence: Occurrence;
  onSelect: (eventId: string) => void;
}

/** The content of the sheet of every occurrence. */
export function OccurrenceList({ occurrence, onSelect }: OccurrenceListProps) {
  const paddingBottom = useBottomInset();
  const { data: events, isError, refetch } = useOccurrences(occurrence.recurrenceId);
  if (!events) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <BottomSheetFlatList
      data={events}
      keyExtractor={(event: EventSummary) => event.id}
      renderItem={({ item: event }: ListRenderItemInfo<EventSummary>) => (
        <OccurrenceRow
          event={event}
          isCurrent={event.id === occurrence.id}
          onPress={() => onSelect(event.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
});
