import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GenreIcon } from '../../components/GenreIcon';
import { LoadingState } from '../../components/LoadingState';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet, SheetList, SheetSearchField, type SheetProps } from '../../components/Sheet';
import { EMPTY_FILTER, type EventSummary } from '../../domain/eventList/eventListing';
import { parseSearchQuery } from '../../domain/search';
import { useEventPages } from '../../hooks/eventList';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useEventSubtitle } from './useEventSubtitle';

interface EventPickerProps {
  selectedEventId: string | undefined;
  /** Called after `onClose`. */
  onSelect: (event: EventSummary) => void;
}

export type EventPickerSheetProps = EventPickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

function EventPicker({ selectedEventId, onSelect }: EventPickerProps) {
  const { t } = useTranslation('copy');
  const formatSubtitle = useEventSubtitle();
  const [searchText, setSearchText] = useState('');
  const search = parseSearchQuery(useDebouncedText(searchText));
  const query = useEventPages({ ...EMPTY_FILTER, search });

  const placeholders = {
    pending: <LoadingState />,
    error: null,
    success: (
      <EmptyState icon="magnify" title={t('picker.noMatch')} message={t('picker.noMatchHint')} />
    ),
  };

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function renderEvent({ item: event }: ListRenderItemInfo<EventSummary>) {
    return (
      <SelectionRow
        title={event.title}
        subtitle={formatSubtitle(event)}
        leading={<GenreIcon iconKey={event.genreIconKey} />}
        isSelected={event.id === selectedEventId}
        onPress={() => onSelect(event)}
      />
    );
  }

  return (
    <>
      <SheetSearchField
        label={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SheetList
        data={query.data?.pages.flatMap(page => page.events)}
        keyExtractor={event => event.id}
        renderItem={renderEvent}
        onEndReached={loadNextPage}
        ListEmptyComponent={placeholders[query.status]}
        ListFooterComponent={query.isError ? <ErrorState onRetry={query.refetch} /> : null}
      />
    </>
  );
}

export function EventPickerSheet({
  isOpen,
  onClose,
  selectedEventId,
  onSelect,
}: EventPickerSheetProps) {
  const { t } = useTranslation('copy');

  function handleSelect(event: EventSummary) {
    onClose();
    onSelect(event);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('chooseEvent')} hasList>
      <EventPicker selectedEventId={selectedEventId} onSelect={handleSelect} />
    </Sheet>
  );
}
