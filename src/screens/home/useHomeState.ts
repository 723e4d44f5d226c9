import { useCallback, useState } from 'react';

import { INITIAL_LIST, type EventFilter } from '../../domain/eventList/eventListing';
import type { EventList } from '../../domain/events/event';
import { parseSearchQuery } from '../../domain/search';
import { useGenresInUse } from '../../hooks/genres';
import { useTags } from '../../hooks/tags';
import type { HomeRequest } from '../../navigation/routes';

export interface HomeState extends Pick<EventFilter, 'genreId' | 'tagIds'> {
  list: EventList;
  isAllLists: boolean;
  searchText: string;
  /** The list starts after this event, so that reaching a distant event loads only one page. */
  precedingEventId: string | null;
  /** The event to scroll to and outline. */
  highlightedEventId: string | null;
}

/** `precedingEventId` and `highlightedEventId` become null unless `changes` sets them. */
export type UpdateHomeState = (changes: Partial<HomeState>) => void;

export const NO_CONDITIONS = { searchText: '', genreId: null, tagIds: [] };

const TOP_OF_LIST = { precedingEventId: null, highlightedEventId: null };

const INITIAL_STATE: HomeState = {
  list: INITIAL_LIST,
  isAllLists: false,
  ...NO_CONDITIONS,
  ...TOP_OF_LIST,
};

function applyRequest(state: HomeState, request: HomeRequest | undefined): HomeState {
  switch (request?.kind) {
    case 'showEvent':
      return { ...state, list: request.list, highlightedEventId: request.eventId };
    case 'filterByGenre':
      return { ...INITIAL_STATE, genreId: request.genreId };
    case 'filterByTag':
      return { ...INITIAL_STATE, tagIds: [request.tagId] };
    case undefined:
      return state;
  }
}

/** Assumes that `id` exists until `entities` have loaded. */
function includesId(entities: readonly { id: string }[] | undefined, id: string | null): boolean {
  return entities?.some(entity => entity.id === id) ?? true;
}

/** Holds what Home shows, and applies each new `request` once. */
export function useHomeState(request: HomeRequest | undefined) {
  const { data: genres } = useGenresInUse();
  const { data: tags } = useTags();
  const [state, setState] = useState(INITIAL_STATE);
  const [appliedRequest, setAppliedRequest] = useState<HomeRequest>();
  const genreId = includesId(genres, state.genreId) ? state.genreId : null;
  const tagIds = state.tagIds.filter(tagId => includesId(tags, tagId));

  if (request !== appliedRequest) {
    setAppliedRequest(request);
    setState(applyRequest(state, request));
  } else if (genreId !== state.genreId || tagIds.length < state.tagIds.length) {
    // The user could not deselect a genre or a tag that no longer has a chip.
    setState({ ...state, genreId, tagIds });
  }

  const updateState = useCallback<UpdateHomeState>(
    changes => setState(current => ({ ...current, ...TOP_OF_LIST, ...changes })),
    [],
  );

  const filter: EventFilter = {
    list: state.isAllLists ? null : state.list,
    search: parseSearchQuery(state.searchText),
    genreId,
    tagIds,
  };

  return { state, filter, updateState };
}
