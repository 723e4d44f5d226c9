import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { Chip } from '../../components/Chip';
import { ListSelector } from '../../components/ListSelector';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useToday } from '../../context/TodayProvider';
import { hasFilterConditions } from '../../domain/eventList/eventListing';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EventCardList } from './EventCardList';
import { FilterChips } from './FilterChips';
import { HomeHeader } from './HomeHeader';
import { ReorderSheet } from './ReorderSheet';
import { useEventRows } from './useEventRows';
import { useHomeState } from './useHomeState';

export function HomeScreen({ navigation, route }: RootScreenProps<'Home'>) {
  const { t } = useTranslation('home');
  const today = useToday();
  const { state, filter, dispatch } = useHomeState(route.params?.request);
  const eventRows = useEventRows(filter, state.precedingEventId, dispatch);
  const hasChips =
    eventRows.rows.length > 0 || eventRows.query.isPlaceholderData || hasFilterConditions(filter);

  return (
    <Screen>
      <HomeHeader />
      <View style={styles.controls}>
        <ListSelector
          value={filter.list}
          onChange={list => dispatch({ kind: 'selectList', list })}
        />
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={state.searchText}
          onChangeText={searchText => dispatch({ kind: 'setSearchText', searchText })}
          trailing={
            <Chip
              size="compact"
              label={t('search.allLists')}
              isSelected={state.isAllLists}
              onPress={() => dispatch({ kind: 'setAllLists', isAllLists: !state.isAllLists })}
            />
          }
        />
      </View>
      {hasChips && <FilterChips filter={filter} dispatch={dispatch} />}
      <EventCardList state={state} filter={filter} dispatch={dispatch} eventRows={eventRows} />
      <ReorderSheet eventRows={eventRows} precedingEventId={state.precedingEventId} />
      <AddButton
        label={t('addEvent')}
        onPress={() => navigation.navigate('EventEditor', { list: state.list, date: today })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.cardGap, paddingHorizontal: spacing.screenMargin },
});
