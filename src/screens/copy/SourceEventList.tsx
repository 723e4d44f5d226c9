import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { InlineAction } from '../../components/InlineAction';
import { LoadingState } from '../../components/LoadingState';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme';
import { SourceEventRow } from './SourceEventRow';
import type { CopySource } from './useCopySource';

export interface SourceEventListProps {
  source: CopySource;
  /** The form's other controls. They precede the rows, so that a long day does not hide them. */
  children: ReactNode;
}

/** The form's scrolling body. In day mode, it ends with a checkbox for each of the day's events. */
export function SourceEventList({ source, children }: SourceEventListProps) {
  const { t } = useTranslation('copy');
  const { mode, status, dayEvents, isSelected, setSelected } = source;
  const events = mode === 'day' ? dayEvents : [];
  const isAllSelected = events.every(isSelected);

  const header = (
    <View style={styles.header}>
      {children}
      {mode === 'day' && status === 'pending' && <LoadingState />}
      {events.length > 0 && (
        <SectionLabel
          label={t('events')}
          trailing={
            <InlineAction
              label={t(isAllSelected ? 'deselectAll' : 'selectAll')}
              onPress={() => setSelected(events, !isAllSelected)}
            />
          }
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={events}
      keyExtractor={event => event.id}
      windowSize={5}
      ListHeaderComponent={header}
      renderItem={({ item: event, index }) => (
        <SourceEventRow
          event={event}
          index={index}
          rowCount={events.length}
          isSelected={isSelected(event)}
          onSelectedChange={setSelected}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.cardGap },
  header: { gap: spacing.cardGap },
});
