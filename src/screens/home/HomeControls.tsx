import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Chip } from '../../components/Chip';
import { ListSelector } from '../../components/ListSelector';
import { SearchField } from '../../components/SearchField';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { spacing } from '../../theme';
import { CollapsingHeader } from './CollapsingHeader';
import { FilterChips } from './FilterChips';
import { HomeHeader } from './HomeHeader';
import type { HomeDispatch, HomeState } from './homeReducer';
import type { HeaderCollapse } from './useHeaderCollapse';

export interface HomeControlsProps {
  state: HomeState;
  filter: EventFilter;
  dispatch: HomeDispatch;
  collapse: HeaderCollapse;
  hasChips: boolean;
}

/** Everything above Home's list. */
export function HomeControls({ state, filter, dispatch, collapse, hasChips }: HomeControlsProps) {
  const { t } = useTranslation('home');
  const searchInputRef = useRef<TextInput>(null);

  return (
    <CollapsingHeader
      collapse={collapse}
      title={<HomeHeader />}
      tabs={
        <ListSelector
          value={filter.list}
          onChange={list => dispatch({ kind: 'selectList', list })}
        />
      }
      onSearchPress={() => searchInputRef.current?.focus()}
    >
      <SearchField
        ref={searchInputRef}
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
        style={styles.searchField}
      />
      {hasChips && <FilterChips filter={filter} dispatch={dispatch} />}
    </CollapsingHeader>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screenMargin },
});
