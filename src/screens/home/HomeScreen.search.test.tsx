import { screen } from '@testing-library/react-native';

import { buildBudgetItem, getBuiltInGenreId } from '../../../test/builders/events';
import { pressControl } from '../../../test/screens/controls';
import { expectCardTitles, findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import * as eventCardText from './useEventCardText';

beforeEach(async () => {
  const context = await createTestContext();
  await seedEvent(context, { title: 'Jazz cruise', list: 'want', date: '2027-01-10' });
  await seedEvent(context, {
    title: 'Jazz night',
    date: '2026-11-28',
    tagNames: ['live', 'friends'],
    budgetItems: [buildBudgetItem({ actualMinor: 5000 })],
  });
  await seedEvent(context, {
    title: 'Jazz kissa',
    date: '2026-11-14',
    tagNames: ['cafe', 'friends'],
    budgetItems: [buildBudgetItem({ actualMinor: 900 })],
  });
  await seedEvent(context, {
    title: 'Prints',
    date: '2026-11-03',
    genreId: getBuiltInGenreId('Art'),
  });
  await renderApp(context);
  await expectCardTitles(['Jazz night', 'Jazz kissa', 'Prints']);
});

test('"#live" lists only the event with that tag', async () => {
  await typeSearch('#live');

  await expectCardTitles(['Jazz night']);
});

test('the month header follows the search', async () => {
  await typeSearch('kissa');

  expect(await screen.findByText('1 event · ¥900 spent')).toBeOnTheScreen();
});

test('typing renders only the cards that enter the list', async () => {
  const renderSpy = jest.spyOn(eventCardText, 'useEventCardText');

  await typeSearch('jazz k');
  await expectCardTitles(['Jazz kissa']);
  await typeSearch('jazz');
  await expectCardTitles(['Jazz night', 'Jazz kissa']);

  expect(renderSpy.mock.calls.map(([{ event }]) => event.title)).toEqual(['Jazz night']);
});

describe('All', () => {
  beforeEach(() => pressControl('checkbox', 'All'));

  test('searches both lists', async () => {
    await typeSearch('jazz');

    await expectCardTitles(['Jazz cruise', 'Jazz night', 'Jazz kissa']);
  });

  test('selects neither list tab', () => {
    expect(screen.queryByRole('tab', { selected: true })).not.toBeOnTheScreen();
  });

  test('marks the list of each card', async () => {
    expect(await findCard('Jazz cruise')).toHaveTextContent(/Want/);
    expect(await findCard('Prints')).toHaveTextContent(/Went/);
  });

  test('ends when a tab is pressed', async () => {
    await pressControl('tab', 'Want');

    await expectCardTitles(['Jazz cruise']);
  });
});

describe('without a match', () => {
  beforeEach(() => typeSearch('cruise'));

  test('offers the matches in the other list', async () => {
    await pressControl('button', '1 in Want');

    await expectCardTitles(['Jazz cruise']);
  });

  test('offers the events of a tag that the search names', async () => {
    await typeSearch('friends');

    await pressControl('button', '2 tagged #friends');

    await expectCardTitles(['Jazz night', 'Jazz kissa']);
  });

  test('offers the matches that a filter excludes', async () => {
    await pressControl('checkbox', 'Art');
    await typeSearch('kissa');

    await pressControl('button', '1 without the filters');

    await expectCardTitles(['Jazz kissa']);
  });

  test('offers to clear the search', async () => {
    await pressControl('button', 'Clear search and filters');

    await expectCardTitles(['Jazz night', 'Jazz kissa', 'Prints']);
  });
});

describe('filters', () => {
  test('a genre chip lists only that genre', async () => {
    await pressControl('checkbox', 'Art');

    await expectCardTitles(['Prints']);
  });

  test('the selected genre has a chip that removes it', async () => {
    await pressControl('checkbox', 'Art');
    await expectCardTitles(['Prints']);

    await pressControl('button', 'Remove the Art filter');

    await expectCardTitles(['Jazz night', 'Jazz kissa', 'Prints']);
  });

  test('the Tags sheet counts the listed events', async () => {
    await typeSearch('kissa');

    await pressControl('button', 'Tags');

    expect(await screen.findByRole('checkbox', { name: '#friends, 1 event' })).toBeOnTheScreen();
  });

  test('the Tags sheet says when no listed event has a tag', async () => {
    await pressControl('tab', 'Want');

    await pressControl('button', 'Tags');

    expect(await screen.findByText('No tags in this list')).toBeOnTheScreen();
  });

  test('the Tags sheet lists events that have every selected tag', async () => {
    await pressControl('button', 'Tags');

    await pressControl('checkbox', /^#friends/);
    await pressControl('checkbox', /^#cafe/);
    await pressControl('button', 'Close');

    await expectCardTitles(['Jazz kissa']);
  });

  test('a suggested tag replaces the plain text that matched it', async () => {
    await typeSearch('LIV');

    await pressControl('button', 'Filter by #live');

    await expectCardTitles(['Jazz night']);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test('the chip of a selected tag removes it', async () => {
    await typeSearch('live');
    await pressControl('button', 'Filter by #live');
    await expectCardTitles(['Jazz night']);

    await pressControl('button', 'Remove the #live filter');

    await expectCardTitles(['Jazz night', 'Jazz kissa', 'Prints']);
  });
});
