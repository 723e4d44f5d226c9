import { xor } from 'es-toolkit';
import type { Dispatch } from 'react';

import {
  hasFilterConditions,
  NO_CHIP_CONDITIONS,
  type ChipConditions,
  type EventFilter,
} from '../../domain/eventList/eventListing';
import type { EventList } from '../../domain/events/event';
import { parseSearchQuery } from '../../domain/search';
import type { HomeRequest } from '../../navigation/routes';

/** The controls that decide which events are listed. */
interface FilterState extends ChipConditions {
  list: EventList;
  isAllLists: boolean;
  searchText: string;
}

export interface HomeState extends FilterState {
  /** The list starts after this event, so that reaching a distant event loads only one page. */
  precedingEventId: string | null;
  /** The event to scroll to and outline. */
  highlightedEventId: string | null;
  /** The trip of the highlighted event, which replaces it when it has no card. */
  highlightedTripId: string | null;
  /** Each increment scrolls the list to its top. */
  scrollResetCount: number;
}

export type HomeAction =
  | HomeRequest
  | { kind: 'selectList'; list: EventList }
  | { kind: 'setAllLists'; isAllLists: boolean }
  | { kind: 'setSearchText'; searchText: string }
  | { kind: 'toggleGenre'; genreId: string }
  | { kind: 'toggleSomeday' }
  | { kind: 'toggleTag'; tagId: string }
  | { kind: 'setTags'; tagIds: readonly string[] }
  | { kind: 'replaceSearchWithTag'; tagId: string }
  | { kind: 'applyAlternative'; filter: EventFilter }
  | { kind: 'clearYear' }
  | { kind: 'clearConditions' }
  | { kind: 'keepExistingConditions'; genreId: string | null; tagIds: readonly string[] }
  | { kind: 'showFirstPage' }
  | { kind: 'showPreviousPage' }
  | { kind: 'startListAfter'; precedingEventId: string | null }
  | { kind: 'reportHighlightNotFound' }
  | { kind: 'clearHighlight' };

export type HomeDispatch = Dispatch<HomeAction>;

const NO_CONDITIONS = { searchText: '', ...NO_CHIP_CONDITIONS };

const TOP_OF_LIST = { precedingEventId: null, highlightedEventId: null, highlightedTripId: null };

export const INITIAL_HOME_STATE: HomeState = {
  list: 'went',
  isAllLists: false,
  ...NO_CONDITIONS,
  ...TOP_OF_LIST,
  scrollResetCount: 0,
};

export function toEventFilter(state: FilterState): EventFilter {
  const list = state.isAllLists ? null : state.list;
  return {
    list,
    search: parseSearchQuery(state.searchText),
    genreId: state.genreId,
    tagIds: state.tagIds,
    year: state.year,
    isSomedayOnly: list === 'want' && state.isSomedayOnly,
  };
}

/** A position is valid under one filter only, so a filter control returns to the top. */
export function reduceHomeState(state: HomeState, action: HomeAction): HomeState {
  switch (action.kind) {
    case 'showEvent':
      return {
        ...state,
        list: action.list,
        highlightedEventId: action.eventId,
        highlightedTripId: action.tripId ?? null,
      };
    case 'filterByGenre':
      return { ...INITIAL_HOME_STATE, genreId: action.genreId, year: action.year ?? null };
    case 'filterByTag': {
      const tagState = { ...INITIAL_HOME_STATE, tagIds: [action.tagId], year: action.year ?? null };
      return action.isAllLists ? { ...tagState, list: state.list, isAllLists: true } : tagState;
    }

    case 'selectList':
      return { ...state, ...TOP_OF_LIST, list: action.list, isAllLists: false };
    case 'setAllLists':
      return { ...state, ...TOP_OF_LIST, isAllLists: action.isAllLists };
    case 'setSearchText':
      return { ...state, ...TOP_OF_LIST, searchText: action.searchText };
    case 'toggleGenre': {
      const genreId = action.genreId === state.genreId ? null : action.genreId;
      return { ...state, ...TOP_OF_LIST, genreId };
    }
    case 'toggleSomeday':
      return { ...state, ...TOP_OF_LIST, isSomedayOnly: !state.isSomedayOnly };
    case 'toggleTag':
      return { ...state, ...TOP_OF_LIST, tagIds: xor(state.tagIds, [action.tagId]) };
    case 'setTags':
      return { ...state, ...TOP_OF_LIST, tagIds: action.tagIds };
    case 'replaceSearchWithTag':
      return { ...state, ...TOP_OF_LIST, searchText: '', tagIds: [...state.tagIds, action.tagId] };
    case 'applyAlternative': {
      // An alternative keeps or drops the search, and does not change `isAllLists`.
      const { list, search, ...conditions } = action.filter;
      const searchText = search === null ? '' : state.searchText;
      return { ...state, ...TOP_OF_LIST, ...conditions, list: list ?? state.list, searchText };
    }
    case 'clearYear':
      return { ...state, ...TOP_OF_LIST, year: null };
    case 'clearConditions':
      return { ...state, ...TOP_OF_LIST, ...NO_CONDITIONS };
    case 'keepExistingConditions':
      return { ...state, genreId: action.genreId, tagIds: action.tagIds };

    case 'showFirstPage':
      return { ...state, ...TOP_OF_LIST, scrollResetCount: state.scrollResetCount + 1 };
    case 'showPreviousPage':
      return { ...state, highlightedEventId: state.precedingEventId };
    case 'startListAfter':
      return { ...state, precedingEventId: action.precedingEventId };
    case 'reportHighlightNotFound':
      if (state.highlightedTripId !== null) {
        return { ...state, highlightedEventId: state.highlightedTripId, highlightedTripId: null };
      }
      // Either the conditions exclude the event, or it has been deleted.
      return hasFilterConditions(toEventFilter(state))
        ? { ...state, ...NO_CONDITIONS, isAllLists: false, precedingEventId: null }
        : { ...state, highlightedEventId: null };
    case 'clearHighlight':
      // Every scroll dispatches this, and the same state causes no render.
      return state.highlightedEventId === null
        ? state
        : { ...state, highlightedEventId: null, highlightedTripId: null };
  }
}
