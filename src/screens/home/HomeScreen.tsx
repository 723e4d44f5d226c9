import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { Screen } from '../../components/Screen';
import { useToday } from '../../context/TodayProvider';
import { hasFilterConditions } from '../../domain/eventList/eventListing';
import type { RootScreenProps } from '../../navigation/routes';
import { EventCardList } from './EventCardList';
import { HomeControls } from './HomeControls';
import { PhotoGrid } from './PhotoGrid';
import { ReorderSheet } from './ReorderSheet';
import { useEventRows } from './useEventRows';
import { useHeaderCollapse } from './useHeaderCollapse';
import { useHighlightedPage } from './useHighlightedPage';
import { useHomeState } from './useHomeState';

export function HomeScreen({ navigation, route }: RootScreenProps<'Home'>) {
  const { t } = useTranslation('home');
  const today = useToday();
  const { state, filter, dispatch } = useHomeState(route.params?.request);
  const eventRows = useEventRows(filter, state.precedingEventId, dispatch);
  useHighlightedPage(state, filter, eventRows, dispatch);
  const isFiltered = hasFilterConditions(filter);
  const hasChips = eventRows.rows.length > 0 || eventRows.query.isPlaceholderData || isFiltered;
  // An expanded header would cover the edge at which a drag scrolls the list.
  const unfilteredMode = eventRows.cardDrag.activeDrag ? 'collapsed' : 'auto';
  const collapse = useHeaderCollapse(isFiltered ? 'expanded' : unfilteredMode);
  // The rows decide, because those of the previous layout stay until the new ones have loaded.
  const EventList = eventRows.rows[0]?.event.tile ? PhotoGrid : EventCardList;
  const sharedProps = { state, filter, dispatch, collapse };

  return (
    <Screen>
      <HomeControls {...sharedProps} hasChips={hasChips} />
      <EventList {...sharedProps} eventRows={eventRows} />
      <ReorderSheet eventRows={eventRows} precedingEventId={state.precedingEventId} />
      <AddButton
        label={t('addEvent')}
        onPress={() => navigation.navigate('EventEditor', { list: state.list, date: today })}
      />
    </Screen>
  );
}
