import { isEqual, uniq } from 'es-toolkit';
import { useEffect, useReducer, useState } from 'react';

import { NO_GENRE_ID } from '../../domain/eventList/eventListing';
import { useRestoreCount } from '../../hooks/backup';
import { useGenresInUse } from '../../hooks/genres';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { useTagMerges, useTags } from '../../hooks/tags';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import type { HomeRequest } from '../../navigation/routes';
import { INITIAL_HOME_STATE, reduceHomeState, toEventFilter } from './homeReducer';

interface EntityQuery {
  data: readonly { id: string }[] | undefined;
  isStale: boolean;
}

/** Assumes that `id` exists until `data` is current. It can be outdated when Home is shown again. */
function includesId({ data, isStale }: EntityQuery, id: string | null): boolean {
  return isStale || (data?.some(entity => entity.id === id) ?? true);
}

/** Holds what Home shows, stores its list for the next launch, and applies each new `request` once. */
export function useHomeState(request: HomeRequest | undefined) {
  const genresQuery = useGenresInUse();
  const tagsQuery = useTags();
  const [mergeTargetIds] = useTagMerges();
  const { homeList } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const [state, dispatch] = useReducer(reduceHomeState, { ...INITIAL_HOME_STATE, list: homeList });
  const [appliedRequest, setAppliedRequest] = useState<HomeRequest>();
  const [restoreCount] = useRestoreCount();
  const [appliedRestoreCount, setAppliedRestoreCount] = useState(restoreCount);
  const searchText = useDebouncedText(state.searchText);
  const genreId =
    state.genreId === NO_GENRE_ID || includesId(genresQuery, state.genreId) ? state.genreId : null;
  const tagIds = uniq(
    state.tagIds.map(tagId =>
      includesId(tagsQuery, tagId) ? tagId : (mergeTargetIds[tagId] ?? tagId),
    ),
  ).filter(tagId => includesId(tagsQuery, tagId));

  useEffect(() => {
    if (state.list !== homeList) {
      updateSettings({ homeList: state.list });
    }
  }, [state.list, homeList, updateSettings]);

  if (request && request !== appliedRequest) {
    setAppliedRequest(request);
    dispatch(request);
  } else if (restoreCount !== appliedRestoreCount) {
    setAppliedRestoreCount(restoreCount);
    dispatch({ kind: 'clearConditions' });
  } else if (genreId !== state.genreId || !isEqual(tagIds, state.tagIds)) {
    // The user could not deselect a genre or a tag that has no chip.
    dispatch({ kind: 'keepExistingConditions', genreId, tagIds });
  }

  return { state, filter: toEventFilter({ ...state, searchText }), dispatch };
}
