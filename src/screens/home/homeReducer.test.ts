import { EMPTY_FILTER } from '../../domain/eventList/eventListing';
import { INITIAL_HOME_STATE, reduceHomeState } from './homeReducer';

const SCROLLED_STATE = {
  ...INITIAL_HOME_STATE,
  precedingEventId: 'event-59',
  highlightedEventId: 'event-80',
};

test.each([
  { kind: 'selectList', list: 'want' },
  { kind: 'setAllLists', isAllLists: true },
  { kind: 'setSearchText', searchText: 'jazz' },
  { kind: 'toggleGenre', genreId: 'art' },
  { kind: 'toggleTag', tagId: 'live' },
  { kind: 'setTags', tagIds: ['live'] },
  { kind: 'replaceSearchWithTag', tagId: 'live' },
  { kind: 'applyAlternative', filter: EMPTY_FILTER },
  { kind: 'clearYear' },
  { kind: 'clearConditions' },
])('$kind returns to the top of the list', action => {
  expect(reduceHomeState(SCROLLED_STATE, action)).toMatchObject({
    precedingEventId: null,
    highlightedEventId: null,
  });
});

test('clearHighlight keeps the start of the list', () => {
  expect(reduceHomeState(SCROLLED_STATE, { kind: 'clearHighlight' })).toMatchObject({
    precedingEventId: 'event-59',
    highlightedEventId: null,
  });
});

test('reportHighlightNotFound clears the conditions and keeps the highlight', () => {
  const state = { ...SCROLLED_STATE, searchText: 'jazz' };

  expect(reduceHomeState(state, { kind: 'reportHighlightNotFound' })).toMatchObject({
    searchText: '',
    highlightedEventId: 'event-80',
  });
});

test('reportHighlightNotFound clears the highlight when there is no condition', () => {
  const state = reduceHomeState(SCROLLED_STATE, { kind: 'reportHighlightNotFound' });

  expect(state.highlightedEventId).toBeNull();
});

test('reportHighlightNotFound highlights the trip of an activity', () => {
  const request = { kind: 'showEvent', eventId: 'activity', list: 'want', tripId: 'trip' };
  const state = reduceHomeState(INITIAL_HOME_STATE, request);

  expect(reduceHomeState(state, { kind: 'reportHighlightNotFound' }).highlightedEventId).toBe(
    'trip',
  );
});
