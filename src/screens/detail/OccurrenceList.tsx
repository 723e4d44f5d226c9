import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { SheetList } from '../../components/Sheet';
import type { Occurrence } from '../../domain/recurrence/series';
import { useOccurrences } from '../../hooks/series';
import { OccurrenceRow } from './OccurrenceRow';

export interface OccurrenceListProps {
  occurrence: Occurrence;
  onSelect: (eventId: string) => void;
}

const PRECEDING_ROW_COUNT = 2;

/**
 * The content of the sheet of every occurrence. It opens at `occurrence` by omitting earlier rows:
 * their height depends on their text, so the list cannot scroll to one that it has not rendered.
 */
export function OccurrenceList({ occurrence, onSelect }: OccurrenceListProps) {
  const { t } = useTranslation('recurrence');
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: events, isError, refetch } = useOccurrences(occurrence.recurrenceId);
  if (!events) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }

  const currentIndex = events.findIndex(event => event.id === occurrence.id);
  const omittedCount = isExpanded ? 0 : Math.max(currentIndex - PRECEDING_ROW_COUNT, 0);
  return (
    <SheetList
      data={events.slice(omittedCount)}
      ListHeaderComponent={
        omittedCount > 0 ? (
          <>
            <Row
              icon="chevron-up"
              title={t('showEarlier', { count: omittedCount })}
              color="accentText"
              hasChevron={false}
              onPress={() => setIsExpanded(true)}
            />
            <Divider />
          </>
        ) : null
      }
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
