import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RetryNotice } from '../../components/RetryNotice';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { LocalDate } from '../../domain/dates';
import { useDueItems } from '../../hooks/checklist';
import { useFormatter } from '../../i18n';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { ChecklistRow } from './ChecklistRow';
import { useDeadlineDescription } from './useDeadlineDescription';

export interface DueItemsSectionProps {
  date: LocalDate;
}

/** The items of all events that are due on `date`. Renders nothing without any. */
export function DueItemsSection({ date }: DueItemsSectionProps) {
  const { t } = useTranslation('checklist');
  const { formatTime } = useFormatter();
  const navigation = useRootNavigation();
  const describeDeadline = useDeadlineDescription();
  const { data: items = [], isError, refetch } = useDueItems(date);
  if (items.length === 0 && !isError) {
    return null;
  }
  const { dateText } = describeDeadline({ dueDate: date, dueTime: null });

  return (
    <Section label={t('due', { deadline: dateText })} style={styles.section}>
      {isError ? (
        <RetryNotice message={t('loadFailed')} onRetry={refetch} />
      ) : (
        <RowGroup>
          {items.map(item => (
            <ChecklistRow
              key={item.id}
              eventId={item.eventId}
              item={item}
              subtitle={item.eventTitle}
              deadlineText={item.dueTime ? formatTime(item.dueTime) : undefined}
              onPress={() => navigation.navigate('EventDetail', { eventId: item.eventId })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
});
