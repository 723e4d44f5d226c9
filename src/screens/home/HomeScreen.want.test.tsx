import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import {
  expectText,
  performAction,
  pressButton,
  pressControl,
} from '../../../test/screens/controls';
import { dropCard, expectCardTitles, findCard } from '../../../test/screens/homeActions';
import { openWant } from '../../../test/screens/wantActions';
import { failStatement } from '../../../test/support/queryInspection';
import { getSettings } from '../../database/repositories/settingsRepository';

const SOMEDAY_EVENT = { title: 'Aurora', date: null };
const DATED_EVENT = { title: 'Trio', date: '2027-02-01' };
const SERIES = {
  title: 'Pottery',
  date: '2027-01-12',
  recurrence: buildRule({ until: '2027-01-26' }),
};
const PAST_EVENTS = [
  { title: 'Prints', date: '2027-01-06' },
  { title: 'Market', date: '2027-01-08' },
];

test.each(['Someday', 'Next date only', 'Move all'])(
  'omits "%s" where it has no use',
  async name => {
    await openWant([PAST_EVENTS[0], DATED_EVENT]);

    expect(screen.queryByText(name)).toBeNull();
  },
);

describe('Someday', () => {
  test('follows the dated events under its own header', async () => {
    await openWant([SOMEDAY_EVENT, DATED_EVENT]);

    await expectCardTitles(['Trio', 'Aurora']);
    expect(screen.getByRole('heading', { name: 'Someday' })).toBeOnTheScreen();
  });

  test('a card has no countdown and no Past banner', async () => {
    await openWant([SOMEDAY_EVENT]);

    expect(await findCard('Aurora')).toHaveAccessibleName('Aurora, No date yet');
    expect(screen.queryByText('Past — move to Went?')).toBeNull();
  });

  test('the chip hides the dated events', async () => {
    await openWant([SOMEDAY_EVENT, DATED_EVENT]);

    await pressControl('checkbox', 'Someday');

    await expectCardTitles(['Aurora']);
  });

  test('the chip does not filter Went', async () => {
    await openWant([SOMEDAY_EVENT, { title: 'Picnic', list: 'went' }]);
    await pressControl('checkbox', 'Someday');

    await pressControl('tab', 'Went');

    await expectCardTitles(['Picnic']);
  });
});

describe('Next date only', () => {
  test('is off at first', async () => {
    await openWant([SERIES]);

    await expectCardTitles(['Pottery', 'Pottery', 'Pottery']);
  });

  test('leaves one card, which counts the later dates', async () => {
    await openWant([SERIES]);

    await pressControl('checkbox', 'Next date only');

    await expectCardTitles(['Pottery']);
    await expectText('2 more');
  });

  test('is stored in the settings', async () => {
    const { database } = await openWant([SERIES]);

    await pressControl('checkbox', 'Next date only');

    expect(await getSettings(database)).toMatchObject({ isNextDateOnly: true });
  });

  test('allows a drag', async () => {
    await openWant([SERIES, DATED_EVENT]);
    await pressControl('checkbox', 'Next date only');
    await expectCardTitles(['Pottery', 'Trio']);

    await performAction(() => dropCard(1, 0));

    await expectText('This list now keeps your order');
    await expectCardTitles(['Trio', 'Pottery']);
  });
});

describe('Move all', () => {
  test('moves the past events to Went', async () => {
    await openWant([...PAST_EVENTS, DATED_EVENT]);

    await pressButton('Move all');

    await expectText('Moved 2 events to Went');
    await expectCardTitles(['Trio']);
  });

  test('Undo returns them after the list has become empty', async () => {
    await openWant(PAST_EVENTS);
    await pressButton('Move all');
    await expectCardTitles([]);

    await pressButton('Undo');

    await expectCardTitles(['Prints', 'Market']);
  });

  test('reports a failure and moves nothing', async () => {
    const { sqlDriver } = await openWant(PAST_EVENTS);
    failStatement(sqlDriver, 'COMMIT');

    await pressButton('Move all');

    await expectText(/^This could not be saved/);
    await expectCardTitles(['Prints', 'Market']);
  });
});
