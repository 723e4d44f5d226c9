import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { hasFilterConditions, type EventFilter } from '../../domain/eventList/eventListing';
import { spacing } from '../../theme';
import { HomePrompt } from './HomePrompt';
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
  if (filter.list === null) {
    return null;
  }
  return (
    <>
      {filter.list === 'want' && <UpNext onOpenEvent={actions.openEvent} />}
      <HomePrompt
        list={filter.list}
        onEventPress={eventId => actions.openEvent('EventDetail', eventId)}
      />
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
