import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import type { EventRecord } from '../../domain/events/event';
import { isOccurrence } from '../../domain/recurrence/series';
import { useNotificationPermission } from '../../hooks/reminders';
import { sizes } from '../../theme';
import { ChecklistItemSheet } from './ChecklistItemSheet';
import { ChecklistRow } from './ChecklistRow';
import { ReorderRow } from './ReorderRow';
import { ReuseChecklistCard } from './ReuseChecklistCard';
import { useDeadlineDescription } from './useDeadlineDescription';

export interface ChecklistSectionProps {
  event: EventRecord;
}

function ChecklistItems({ event }: ChecklistSectionProps) {
  const { t } = useTranslation('checklist');
  const describeDeadline = useDeadlineDescription();
  const isBlocked = useNotificationPermission('deadline')?.isGranted === false;
  const [isReordering, setIsReordering] = useState(false);
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const items = event.checklistItems;
  const doneCount = items.filter(item => item.isDone).length;

  function getDeadlineProps({ isDone, dueDate, dueTime }: ChecklistItem) {
    if (dueDate === null) {
      return {};
    }
    const { dateText, statusText, urgency, color } = describeDeadline({ dueDate, dueTime });
    if (isDone) {
      return { deadlineText: dateText };
    }
    if (urgency === 'overdue') {
      return { deadlineText: statusText, deadlineColor: color };
    }
    const subtitle = isBlocked ? t('notification.blocked') : undefined;
    return { deadlineText: dateText, deadlineColor: color, subtitle };
  }

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel
          label={t('section')}
          trailing={t('progress', { doneCount, itemCount: items.length })}
          style={styles.label}
        />
        {items.length > 1 && (
          <IconButton
            icon={isReordering ? 'check' : 'swap-vertical'}
            variant="plain"
            color={isReordering ? 'accentText' : undefined}
            label={t(isReordering ? 'finishReordering' : 'reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      <RowGroup>
        {items.map((item, index) =>
          isReordering ? (
            <ReorderRow
              key={item.id}
              eventId={event.id}
              item={item}
              isFirst={index === 0}
              isLast={index === items.length - 1}
            />
          ) : (
            <ChecklistRow
              key={item.id}
              {...getDeadlineProps(item)}
              eventId={event.id}
              item={item}
              onPress={() => setEditedItem(item)}
            />
          ),
        )}
      </RowGroup>
      {editedItem && (
        <ChecklistItemSheet event={event} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </View>
  );
}

/** Detail's checklist. Without items, an occurrence offers those of an earlier one. */
export function ChecklistSection({ event }: ChecklistSectionProps) {
  if (event.checklistItems.length > 0) {
    return <ChecklistItems event={event} />;
  }
  return isOccurrence(event) && <ReuseChecklistCard occurrence={event} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
