import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { SheetList } from '../../components/Sheet';
import type { Occurrence } from '../../domain/recurrence/series';
import { useOccurrences } from '../../hooks/series';
import { OccurrenceRow } from './OccurrenceRow';

export interface OccurrenceListProps {
  occurrence: Occurrence;
  onSelect: (eventId: string) => void;
}

/** The content of the sheet of every occurrence. */
export function OccurrenceList({ occurrence, onSelect }: OccurrenceListProps) {
  const { data: events, isError, refetch } = useOccurrences(occurrence.recurrenceId);
  if (!events) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <SheetList
      data={events}
      keyExtractor={event => event.id}
      renderItem={({ item: event }) => (
        <OccurrenceRow
          event={event}
          isCurrent={event.id === occurrence.id}
          onPress={() => onSelect(event.id)}
        />
      )}
    />
  );
}
