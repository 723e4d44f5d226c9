import { fireEvent, screen } from '@testing-library/react-native';

import { getBuiltInGenreId } from '../../../test/builders/events';
import { pressButton, pressControl } from '../../../test/screens/controls';
import {
  dropCard,
  expectCardTitles,
  findCard,
  getCardTitles,
  typeSearch,
} from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { readListedTitles } from '../../../test/support/eventListing';
import { seedEvent } from '../../../test/support/seedData';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { title: 'Third', date: '2026-11-03' });
  await seedEvent(context, {
    title: 'First',
    date: '2026-11-28',
    genreId: getBuiltInGenreId('Art'),
  });
  await seedEvent(context, { title: 'Second', date: '2026-11-14' });
  await renderApp(context);
  await expectCardTitles(['First', 'Second', 'Third']);
});

function waitForCustomOrder() {
  return screen.findByRole('button', { name: 'Order: Custom' });
}

test('a long press starts a drag with a haptic', async () => {
  fireEvent(await findCard('Second'), 'longPress');

  expect(await screen.findByTestId('dragged-card')).toHaveTextContent(/Second/);
  expect(context.haptics.impactCount).toBe(1);
});

test('a drop reorders the cards synchronously', async () => {
  fireEvent(await findCard('Third'), 'longPress');

  dropCard(2, 0);

  expect(getCardTitles()).toEqual(['Third', 'First', 'Second']);
  await waitForCustomOrder();
});

test('a drop stores the order', async () => {
  dropCard(2, 0);

  await waitForCustomOrder();
  screen.unmount();
  expect(await readListedTitles(context)).toEqual(['Third', 'First', 'Second']);
});

test('custom order replaces month headers with years on the cards', async () => {
  dropCard(2, 0);

  expect(await screen.findByText('Tue 3 Nov 2026')).toBeOnTheScreen();
  expect(screen.queryByText('November 2026')).not.toBeOnTheScreen();
});

test('"Sort by date" restores the date order', async () => {
  dropCard(2, 0);
  await pressControl('button', 'Order: Custom');

  await pressControl('radio', /^Sort by date/);

  await expectCardTitles(['First', 'Second', 'Third']);
});

test('a failed drop restores the order and says why', async () => {
  await context.sqlDriver.execute('PRAGMA query_only = ON', []);

  dropCard(2, 0);

  expect(await screen.findByText(/^The new order could not be saved/)).toBeOnTheScreen();
  await expectCardTitles(['First', 'Second', 'Third']);
});

test.each([
  ['moveUp', ['Second', 'First', 'Third']],
  ['moveDown', ['First', 'Third', 'Second']],
])('the %s accessibility action moves the card by one row', async (actionName, expectedTitles) => {
  fireEvent(await findCard('Second'), 'accessibilityAction', { nativeEvent: { actionName } });

  await expectCardTitles(expectedTitles);
});

test.each([
  ['Clear the search to reorder events', () => typeSearch('first')],
  ['Clear the filters to reorder events', () => pressControl('checkbox', 'Art')],
  ['Turn off “All” to reorder events', () => pressControl('checkbox', 'All')],
])('a long press starts no drag and says "%s"', async (expectedMessage, restrictList) => {
  await restrictList();

  fireEvent(await findCard('First'), 'longPress');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByTestId('dragged-card')).not.toBeOnTheScreen();
});

test('"Undo" after a drag in date order returns to the date order', async () => {
  dropCard(2, 0);

  await pressButton('Undo');

  await expectCardTitles(['First', 'Second', 'Third']);
  expect(screen.getByRole('button', { name: 'Order: Date' })).toBeOnTheScreen();
});

test.each([
  ['moveToTop', 'Third', ['Third', 'First', 'Second']],
  ['moveToBottom', 'First', ['Second', 'Third', 'First']],
])('the %s accessibility action moves "%s"', async (actionName, title, expectedTitles) => {
  fireEvent(await findCard(title), 'accessibilityAction', { nativeEvent: { actionName } });

  await expectCardTitles(expectedTitles);
});

describe('the menu of a held and released card', () => {
  async function openMenu(title) {
    const index = getCardTitles().indexOf(title);
    fireEvent(await findCard(title), 'longPress');
    dropCard(index, index);
  }

  test.each([
    ['Move to top', 'Third', ['Third', 'First', 'Second']],
    ['Move to bottom', 'First', ['Second', 'Third', 'First']],
  ])('"%s" moves "%s"', async (label, title, expectedTitles) => {
    await openMenu(title);

    await pressButton(label);

    await expectCardTitles(expectedTitles);
  });

  test('"Undo" reverts a move in custom order', async () => {
    dropCard(1, 0);
    await waitForCustomOrder();
    await openMenu('Third');
    await pressButton('Move to top');
    await expectCardTitles(['Third', 'Second', 'First']);

    await pressButton('Undo');

    await expectCardTitles(['Second', 'First', 'Third']);
  });

  test('disables "Move to top" for the first event', async () => {
    await openMenu('First');

    expect(await screen.findByRole('button', { name: 'Move to top' })).toBeDisabled();
  });

  test('stays closed when the card was dragged away and back', async () => {
    fireEvent(await findCard('Second'), 'longPress');
    fireEvent(screen.getByTestId('event-list'), 'placeholderIndexChange', 2);
    fireEvent(screen.getByTestId('event-list'), 'placeholderIndexChange', 1);

    dropCard(1, 1);

    expect(screen.queryByText('Move to top')).not.toBeOnTheScreen();
  });
});
