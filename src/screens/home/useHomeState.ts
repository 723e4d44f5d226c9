import { useReducer, useState } from 'react';

import { useGenresInUse } from '../../hooks/genres';
import { useTags } from '../../hooks/tags';
import type { HomeRequest } from '../../navigation/routes';
import { INITIAL_HOME_STATE, reduceHomeState, toEventFilter } from './homeReducer';

/** Assumes that `id` exists until `entities` have loaded. */
function includesId(entities: readonly { id: string }[] | undefined, id: string | null): boolean {
  return entities?.some(entity => entity.id === id) ?? true;
}

/** Holds what Home shows, and applies each new `request` once. */
export function useHomeState(request: HomeRequest | undefined) {
  const { data: genres } = useGenresInUse();
  const { data: tags } = useTags();
  const [state, dispatch] = useReducer(reduceHomeState, INITIAL_HOME_STATE);
  const [appliedRequest, setAppliedRequest] = useState<HomeRequest>();
  const genreId = includesId(genres, state.genreId) ? state.genreId : null;
  const tagIds = state.tagIds.filter(tagId => includesId(tags, tagId));

  if (request && request !== appliedRequest) {
    setAppliedRequest(request);
    dispatch(request);
  } else if (genreId !== state.genreId || tagIds.length < state.tagIds.length) {
    // The user could not deselect a genre or a tag that has no chip.
    dispatch({ kind: 'keepExistingConditions', genreId, tagIds });
  }

  return { state, filter: toEventFilter(state), dispatch };
}
