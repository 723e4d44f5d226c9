import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { SectionLabel } from '../../components/SectionLabel';
import type { EventFilter, MonthSummary } from '../../domain/eventList/eventListing';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import type { EventRowData } from '../home/eventRows';
import { ListFooter } from '../home/ListFooter';
import { usePagedRows } from '../home/usePagedRows';
import { SelectableCard } from './SelectableCard';

export interface SelectionListProps {
  filter: EventFilter;
  checkedIds: ReadonlySet<string>;
  onToggle: (eventId: string) => void;
  onClose: () => void;
}

/** The height of the rendered rows, in viewports. "Select all" renders each of them again. */
const WINDOW_SIZE = 7;

const MemoizedCard = memo(SelectableCard);

function MonthLabel({ month }: Pick<MonthSummary, 'month'>) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatter();
  return (
    <View style={styles.monthLabel}>
      <SectionLabel label={month === null ? t('someday') : formatMonthYear(month)} />
    </View>
  );
}

export function SelectionList({ filter, checkedIds, onToggle, onClose }: SelectionListProps) {
  const { t } = useTranslation('selection');
  const { query, rows, handleEndReached } = usePagedRows(filter);

  function renderRow({ item: { monthHeader, ...cardProps } }: ListRenderItemInfo<EventRowData>) {
    return (
      <View style={styles.row}>
        {monthHeader && <MonthLabel month={monthHeader.month} />}
        <MemoizedCard
          {...cardProps}
          isListShown={filter.list === null}
          isSelected={checkedIds.has(cardProps.event.id)}
          onToggle={onToggle}
        />
      </View>
    );
  }

  if (!query.data) {
    return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="check-all"
        title={t('empty.title')}
        action={{ label: t('empty.action'), onPress: onClose }}
      />
    );
  }
  return (
    <FlatList
      testID="selection-list"
      data={rows}
      keyExtractor={row => row.event.id}
      renderItem={renderRow}
      onEndReached={handleEndReached}
      onEndReachedThreshold={3}
      windowSize={WINDOW_SIZE}
      ListFooterComponent={<ListFooter query={query} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin },
  row: { paddingBottom: spacing.cardGap },
  monthLabel: { paddingTop: spacing.sm, paddingBottom: spacing.cardGap },
});
