import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBuiltInGenreId } from '../../../test/builders/events';
import { performAction, pressControl } from '../../../test/screens/controls';
import { expectCardTitles, findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedNumberedEvents } from '../../../test/support/eventListing';
import { readTagId } from '../../../test/support/genresAndTags';
import { editEvent, seedEvent } from '../../../test/support/seedData';
import { deleteEvents } from '../../database/repositories/eventWriteRepository';
import { updateSettings } from '../../database/repositories/settingsRepository';
import { createDatabaseQueryKey } from '../../hooks/useDatabaseQuery';
import { HomeScreen } from './HomeScreen';

const ART_GENRE_ID = getBuiltInGenreId('Art');

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function sendRequest(request) {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  return performAction(() => navigation.popTo('Home', { request }));
}

/** Changes stored data and invalidates the queries, as a mutation on another screen does. */
async function publishChange(changeData) {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await act(async () => {
    await changeData();
    await client.invalidateQueries({ queryKey: createDatabaseQueryKey() });
  });
}

async function expectLoadedRange(firstTitle, lastTitle) {
  await waitFor(() => {
    const titles = screen.getByTestId('event-list').props.data.map(row => row.event.title);
    expect([titles.at(0), titles.at(-1)]).toEqual([firstTitle, lastTitle]);
  });
}

describe('in a short list', () => {
  let printsId;

  beforeEach(async () => {
    printsId = await seedEvent(context, { title: 'Prints', genreId: ART_GENRE_ID });
    await seedEvent(context, { title: 'Jazz night', tagNames: ['live'] });
  });

  test('showEvent selects the tab of the event', async () => {
    const eventId = await seedEvent(context, { title: 'Cruise', list: 'want' });
    await renderApp(context);

    await sendRequest({ kind: 'showEvent', eventId, list: 'want' });

    await expectCardTitles(['Cruise']);
  });

  test('showEvent clears a search that hides the event', async () => {
    await renderApp(context);
    await typeSearch('jazz');
    await expectCardTitles(['Jazz night']);

    await sendRequest({ kind: 'showEvent', eventId: printsId, list: 'went' });

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
    await expectCardTitles(['Jazz night', 'Prints']);
  });

  test('showEvent keeps a search that matches the event', async () => {
    await renderApp(context);
    await typeSearch('prints');

    await sendRequest({ kind: 'showEvent', eventId: printsId, list: 'went' });

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('prints');
    await expectCardTitles(['Prints']);
  });

  test('a scroll by the user ends the highlight of showEvent', async () => {
    await renderApp(context);
    await sendRequest({ kind: 'showEvent', eventId: printsId, list: 'went' });
    await screen.findByTestId('card-outline');

    fireEvent(screen.getByTestId('event-list'), 'scrollBeginDrag');

    expect(screen.queryByTestId('card-outline')).toBeNull();
  });

  test('filterByGenre replaces the tab and the search', async () => {
    await renderApp(context);
    await pressControl('tab', 'Want');
    await typeSearch('jazz');

    await sendRequest({ kind: 'filterByGenre', genreId: ART_GENRE_ID });

    await expectCardTitles(['Prints']);
  });

  test('a genre filter ends when the genre is no longer in use', async () => {
    await renderApp(context);
    await sendRequest({ kind: 'filterByGenre', genreId: ART_GENRE_ID });
    await expectCardTitles(['Prints']);

    await publishChange(() => editEvent(context, printsId, { genreId: null }));

    await expectCardTitles(['Jazz night', 'Prints']);
  });

  test('a tag filter ends when the tag is deleted', async () => {
    const tagId = await readTagId(context, 'live');
    await renderApp(context);
    await sendRequest({ kind: 'filterByTag', tagId });
    await expectCardTitles(['Jazz night']);

    await publishChange(() => context.database.deleteFrom('tag').execute());

    await expectCardTitles(['Jazz night', 'Prints']);
  });
});

describe('after showEvent for the 81st of 100 events', () => {
  let eventIds;

  beforeEach(async () => {
    eventIds = await seedNumberedEvents(context, 100, () => ({ list: 'want' }));
    await renderApp(context);
    await sendRequest({ kind: 'showEvent', eventId: eventIds[80], list: 'want' });
    await findCard('Event 60');
  });

  test('only the page around the event is loaded', async () => {
    await expectLoadedRange('Event 60', 'Event 89');
  });

  test('"Show previous" loads an overlapping earlier page', async () => {
    await pressControl('button', 'Show previous');

    await expectLoadedRange('Event 39', 'Event 68');
  });

  test('"Back to top" loads the first page', async () => {
    await pressControl('button', 'Back to top');

    await expectLoadedRange('Event 0', 'Event 29');
  });

  test('the list is not left empty when its loaded events are deleted', async () => {
    await publishChange(() => deleteEvents(context.database, eventIds.slice(50)));

    await expectLoadedRange('Event 0', 'Event 29');
  });
});

test('showEvent in custom order loads every page above the event', async () => {
  await updateSettings(context.database, { wentSortMode: 'custom' });
  const eventIds = await seedNumberedEvents(context, 100);
  await renderApp(context);

  await sendRequest({ kind: 'showEvent', eventId: eventIds[80], list: 'went' });

  await expectLoadedRange('Event 0', 'Event 89');
});
