import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useToday } from '../../context/TodayProvider';
import {
  findReorderRestriction,
  hasFilterConditions,
  type EventFilter,
} from '../../domain/eventList/eventListing';
import { useSettings } from '../../hooks/settings';
import { spacing } from '../../theme';
import { useSaveSettings } from '../shared/useSaveSettings';
import { HomePrompt } from './HomePrompt';
import { OnThisDayCard } from './OnThisDayCard';
import { PastEventsRow } from './PastEventsRow';
import { ResultSummary } from './ResultSummary';
import { UpNext } from './UpNext';
import type { EventActions } from './useEventActions';
import type { HomeDispatch } from './homeReducer';

export interface ListHeaderProps {
  filter: EventFilter;
  precedingEventId: string | null;
  actions: EventActions;
  dispatch: HomeDispatch;
}

export function ListHeader({ filter, precedingEventId, actions, dispatch }: ListHeaderProps) {
  const { t } = useTranslation('home');
  const { onThisDayDismissedDate } = useSettings();
  const saveSettings = useSaveSettings();
  const today = useToday();

  if (precedingEventId !== null) {
    return (
      <View style={styles.positionChips}>
        <Chip
          icon="chevron-up"
          label={t('position.showPrevious')}
          onPress={() => dispatch({ kind: 'showPreviousPage' })}
        />
        <Chip
          icon="arrow-collapse-up"
          label={t('position.backToTop')}
          onPress={() => dispatch({ kind: 'showFirstPage' })}
        />
      </View>
    );
  }
  if (hasFilterConditions(filter)) {
    return <ResultSummary filter={filter} />;
  }
  if (findReorderRestriction(filter) !== null) {
    return null;
  }
  return (
    <>
      {filter.list === 'want' && <UpNext onOpenEvent={actions.openEvent} />}
      {filter.list === 'went' && onThisDayDismissedDate !== today && (
        <OnThisDayCard
          onEventPress={eventId => actions.openEvent('EventDetail', eventId)}
          onDismiss={() => saveSettings({ onThisDayDismissedDate: today })}
        />
      )}
      <HomePrompt />
      {filter.list === 'want' && <PastEventsRow />}
    </>
  );
}

const styles = StyleSheet.create({
  positionChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
