import { screen } from '@testing-library/react-native';

import {
  expectText,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../../../test/screens/controls';
import { expectCardTitles, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { pressHardwareBack } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';
import { readListedTitles, seedNumberedEvents } from '../../../test/support/eventListing';
import { readTagCounts, seedGenre } from '../../../test/support/genresAndTags';
import { failStatement } from '../../../test/support/queryInspection';
import { readAllEvents, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function toggleCard(title) {
  return pressControl('checkbox', new RegExp(`^${title},`));
}

async function selectCards(...titles) {
  await pressButton('Order: Date');
  await pressButton('Select');
  await screen.findByTestId('selection-list');
  for (const title of titles) {
    await toggleCard(title);
  }
}

async function expectHeading(title) {
  const name = new RegExp(`^${title}\\.?$`);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

test('Select all covers the search results that are not loaded', async () => {
  await seedNumberedEvents(context, 40);
  await seedEvent(context, { title: 'Jazz night' });
  await renderApp(context);
  await typeSearch('event');
  await selectCards();

  await pressButton('Select all');

  await expectHeading('40 selected');
});

describe('with three events in Went', () => {
  let genreId;

  beforeEach(async () => {
    genreId = await seedGenre(context, 'Rakugo');
    await seedEvent(context, { title: 'Dentist', tagNames: ['health'] });
    await seedEvent(context, { title: 'Prints' });
    await seedEvent(context, { title: 'Jazz night', photos: [await stagePhoto(context)] });
    await renderApp(context);
    await selectCards('Jazz night', 'Prints');
  });

  test('a second press deselects a card', async () => {
    await toggleCard('Prints');

    await expectHeading('1 selected');
  });

  test('Deselect all disables the actions', async () => {
    await pressButton('Select all');
    await pressButton('Deselect all');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('Android back leaves the selection', async () => {
    await pressHardwareBack();

    expect(screen.queryByTestId('selection-list')).toBeNull();
    await expectCardTitles(['Jazz night', 'Prints', 'Dentist']);
  });

  test('Move returns to Home without the moved events', async () => {
    await pressButton('Move');
    await pressButton('Move 2 events to Want');

    await expectText('Moved 2 events to Want');
    await expectCardTitles(['Dentist']);
  });

  test('Genre changes the selected events', async () => {
    await pressButton('Genre');
    await typeText('Search genres', 'Rakugo');
    await selectOption('Rakugo');

    await expectText('Changed 2 events to “Rakugo”');
    expect(await readListedTitles(context, { genreId })).toEqual(['Jazz night', 'Prints']);
  });

  test('Tag adds a typed tag', async () => {
    await pressButton('Tag');
    await typeText('Tag name', '#live');
    await pressButton('Add tag');

    await expectText('Added #live to 2 events');
    expect(await readTagCounts(context)).toEqual({ health: 1, live: 2 });
  });

  test('Undo removes a tag that was added from the suggestions', async () => {
    await pressButton('Tag');
    await pressButton(/^Add.*health/);
    await expectText('Added #health to 2 events');

    await pressButton('Undo');

    expect(await readTagCounts(context)).toEqual({ health: 1 });
  });

  test('Delete counts the events and photos first', async () => {
    await pressButton('Delete');

    await expectText('Delete 2 events?');
    await expectText('Deletes 1 photo.');
  });

  test('Delete returns to Home without the deleted events', async () => {
    await pressButton('Delete');
    await pressButton('Delete 2 events');

    await expectText('Deleted 2 events');
    await expectCardTitles(['Dentist']);
  });

  test('a failed deletion is shown in its sheet', async () => {
    failStatement(context.sqlDriver, 'delete from "event"');

    await pressButton('Delete');
    await pressButton('Delete 2 events');

    await expectText('This could not be deleted. Nothing was changed. Try again.');
  });
});

describe('with a trip and a Someday event in Want', () => {
  beforeEach(async () => {
    await seedActivity(context, await seedTrip(context));
    await seedEvent(context, { title: 'Northern lights', list: 'want', date: null });
    await seedEvent(context, { title: 'Jazz night' });
    await renderApp(context);
    await pressControl('tab', 'Want');
  });

  test('Move states that it takes the activities and skips the Someday event', async () => {
    await selectCards('Spring in Kyoto', 'Northern lights');

    await pressButton('Move');

    await expectText('1 activity moves with its trip.');
    await expectText('Skips 1 Someday event, which needs a date first.');
  });

  test('Move has nothing to confirm for a lone activity', async () => {
    await typeSearch('tea');
    await selectCards('Tea ceremony');

    await pressButton('Move');

    await expectText('Skips 1 activity, which moves only with its trip.');
    expect(screen.queryByRole('button', { name: /to Went$/ })).toBeNull();
  });

  test('Move offers both lists under All', async () => {
    await pressControl('checkbox', 'All');
    await selectCards('Spring in Kyoto', 'Jazz night');

    await pressButton('Move');

    await expectText('Move 1 event to Went');
    await expectText('Move 1 event to Want');
  });

  test('Delete can keep the activities', async () => {
    await selectCards('Spring in Kyoto');
    await pressButton('Delete');

    await pressControl('switch', 'Keep the activities');
    await pressButton('Delete 1 event');

    await expectText('Deleted 1 event');
    expect((await readAllEvents(context)).map(event => event.title)).toContain('Tea ceremony');
  });
});
