import { screen } from '@testing-library/react-native';

import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { openNewEvent, saveForm } from '../../../test/screens/editorActions';
import { openTripDetail } from '../../../test/screens/tripActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';

let context;
let tripId;

beforeEach(async () => {
  context = await createTestContext();
  tripId = await seedTrip(context);
});

async function saveAndReadEvent() {
  await saveForm();
  return (await readAllEvents(context)).at(-1);
}

test('is absent when the date lies in no longer event', async () => {
  await openNewEvent(context);

  expect(screen.queryByText('Part of')).not.toBeOnTheScreen();
});

describe('a new Went event inside a Want trip', () => {
  beforeEach(async () => {
    tripId = await seedTrip(context, {
      title: 'Ski week',
      date: '2027-01-08',
      endDate: '2027-01-14',
    });
    await openNewEvent(context);
    await typeText('Title', 'Hot spring');
    await selectOption('Went');
  });

  async function saveAndReadNewEvent() {
    await saveForm();
    return (await readAllEvents(context)).find(event => event.title === 'Hot spring');
  }

  test('is not part of it by default', async () => {
    expect(await screen.findByRole('button', { name: 'Part of, None' })).toBeOnTheScreen();
    expect(await saveAndReadNewEvent()).toMatchObject({ tripId: null, list: 'went' });
  });

  test('joins it and its list after a confirmation', async () => {
    await pressButton('Part of, None');
    await selectOption(/^Ski week, /);
    await expectText('Move to Want?');
    await pressButton('Move and add');

    expect(await saveAndReadNewEvent()).toMatchObject({ tripId, list: 'want' });
  });
});

describe('an activity outside the dates of its trip', () => {
  beforeEach(async () => {
    await seedActivity(context, tripId, { date: '2027-04-07' });
    await openTripDetail(context);
    await selectOption('Wednesday 7 April 2027');
    await pressButton(/^Tea ceremony, /);
    await screen.findByRole('heading', { name: 'Tea ceremony' });
    await pressButton('Edit');
    await screen.findByRole('button', { name: 'Part of, Spring in Kyoto' });
  });

  test('has no list selector', () => {
    expect(screen.queryByRole('radio', { name: 'Went' })).not.toBeOnTheScreen();
  });

  test('has no Repeat', () => {
    expect(screen.queryByRole('button', { name: /^Repeat, / })).not.toBeOnTheScreen();
  });

  test('leaves the trip with None', async () => {
    await pressButton('Part of, Spring in Kyoto');
    await selectOption('None');

    expect(await saveAndReadEvent()).toMatchObject({ title: 'Tea ceremony', tripId: null });
  });
});
