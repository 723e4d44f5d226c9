import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { useToday } from '../../context/TodayProvider';
import { usePastEvents } from '../../hooks/eventMoves';
import { spacing } from '../../theme';
import { useListMove } from '../shared/useListMove';

export interface PastEventsRowProps {
  /** Shown instead with fewer than `MIN_EVENT_COUNT` past events. */
  fallback: ReactNode;
}

/** A single past event has only its own banner. */
const MIN_EVENT_COUNT = 2;

export function PastEventsRow({ fallback }: PastEventsRowProps) {
  const { t } = useTranslation('home');
  const { data: events = [] } = usePastEvents(useToday());
  const moveToList = useListMove();

  if (events.length < MIN_EVENT_COUNT) {
    return fallback;
  }
  return (
    <Notice
      variant="warning"
      icon="clock-alert-outline"
      message={t('past.eventCount', { count: events.length })}
      action={{ label: t('past.moveAll'), onPress: () => moveToList(events, 'went') }}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.cardGap },
});
