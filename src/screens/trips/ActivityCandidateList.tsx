import { compact, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../components/AppText';
import { GenreIcon } from '../../components/GenreIcon';
import { InlineAction } from '../../components/InlineAction';
import { SelectionRow } from '../../components/SelectionRow';
import { SheetList } from '../../components/Sheet';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export interface ActivityCandidateListProps {
  events: readonly EventSummary[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function ActivityCandidateList({
  events,
  selectedIds,
  onChange,
}: ActivityCandidateListProps) {
  const { t } = useTranslation(['common', 'copy']);
  const { formatDateRange, formatTime } = useFormatter();
  const isAllSelected = selectedIds.length === events.length;

  function renderEvent({ item: event }: ListRenderItemInfo<EventSummary>) {
    const details = compact([
      formatDateRange(event.date, event.endDate),
      event.startTime && formatTime(event.startTime),
      t(`list.${event.list}`),
    ]);
    return (
      <SelectionRow
        role="checkbox"
        title={event.title}
        subtitle={details.join(' · ')}
        leading={<GenreIcon iconKey={event.genreIconKey} />}
        isSelected={selectedIds.includes(event.id)}
        onPress={() => onChange(xor(selectedIds, [event.id]))}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <AppText variant="mono" color="textTertiary">
          {t('eventCount', { count: events.length })}
        </AppText>
        <InlineAction
          label={t(isAllSelected ? 'copy:deselectAll' : 'copy:selectAll')}
          onPress={() => onChange(isAllSelected ? [] : events.map(event => event.id))}
        />
      </View>
      <SheetList data={events} keyExtractor={event => event.id} renderItem={renderEvent} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.screenMargin,
    paddingRight: spacing.sm,
  },
});
