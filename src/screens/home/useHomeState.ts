import { isEqual, uniq } from 'es-toolkit';
import { useReducer, useState } from 'react';

import { NO_GENRE_ID } from '../../domain/eventList/eventListing';
import { useGenresInUse } from '../../hooks/genres';
import { useTagMerges, useTags } from '../../hooks/tags';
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
  const [mergeTargetIds] = useTagMerges();
  const [state, dispatch] = useReducer(reduceHomeState, INITIAL_HOME_STATE);
  const [appliedRequest, setAppliedRequest] = useState<HomeRequest>();
  const genreId =
    state.genreId === NO_GENRE_ID || includesId(genres, state.genreId) ? state.genreId : null;
  const tagIds = uniq(
    state.tagIds.map(tagId => (includesId(tags, tagId) ? tagId : (mergeTargetIds[tagId] ?? tagId))),
  ).filter(tagId => includesId(tags, tagId));

  if (request && request !== appliedRequest) {
    setAppliedRequest(request);
    dispatch(request);
  } else if (genreId !== state.genreId || !isEqual(tagIds, state.tagIds)) {
    // The user could not deselect a genre or a tag that has no chip.
    dispatch({ kind: 'keepExistingConditions', genreId, tagIds });
  }

  return { state, filter: toEventFilter(state), dispatch };
}
