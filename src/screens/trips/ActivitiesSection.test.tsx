import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildDestination } from '../../../test/builders/events';
import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { saveForm } from '../../../test/screens/editorActions';
import { openTripDetail } from '../../../test/screens/tripActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';

let context;
let tripId;

beforeEach(async () => {
  context = await createTestContext();
  tripId = await seedTrip(context, { mapDisplay: true });
});

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('days', () => {
  beforeEach(async () => {
    await seedActivity(context, tripId);
    await seedActivity(context, tripId, { title: 'Market lunch', date: '2027-04-03' });
  });

  test('open at the first day before the trip', async () => {
    await openTripDetail(context);

    await expectText('Tea ceremony');
    expect(screen.queryByText('Market lunch')).not.toBeOnTheScreen();
  });

  test('open at today during the trip', async () => {
    context.clock.setCurrentTime('2027-04-03T09:00');

    await openTripDetail(context);

    await expectText('Day 2 · Today');
    expect(queryButton(/^Market lunch, /)).toBeOnTheScreen();
  });

  test('include the own date of an activity outside the trip', async () => {
    await seedActivity(context, tripId, { title: 'Night bus', date: '2027-04-01' });
    await openTripDetail(context);

    await selectOption('Thursday 1 April 2027');

    await expectText('Before the trip');
    await expectText('Night bus');
  });

  test('"Add activity" creates an activity on the selected day', async () => {
    await openTripDetail(context);
    await selectOption('Monday 5 April 2027');

    await pressButton('Add activity');
    await typeText('Title', 'Bamboo grove');
    await saveForm();

    await expectText('Bamboo grove');
    expect((await readAllEvents(context)).at(-1)).toMatchObject({ date: '2027-04-05', tripId });
  });
});

describe('"Add activity"', () => {
  test('is on the page of an event of several days', async () => {
    await openTripDetail(context);

    expect(queryButton('Add activity')).toBeOnTheScreen();
  });

  test('is only in the menu of an event of one day', async () => {
    await editEvent(context, tripId, { endDate: null });
    await openTripDetail(context);
    expect(queryButton('Add activity')).not.toBeOnTheScreen();

    await pressButton('More actions');

    expect(queryButton('Add activity')).toBeOnTheScreen();
  });
});

describe('the Detail of an activity', () => {
  beforeEach(async () => {
    await seedActivity(context, tripId);
    await openTripDetail(context);
    await pressButton(/^Tea ceremony, /);
  });

  test('leads back to its trip', async () => {
    await pressButton('Part of Spring in Kyoto, 2–6 Apr 2027');

    expect(await screen.findByRole('heading', { name: 'Spring in Kyoto' })).toBeOnTheScreen();
  });

  test('offers neither Move nor activities of its own', async () => {
    await pressButton('More actions');

    expect(queryButton(/^Move to |^Add activity$|^Add existing events$/)).not.toBeOnTheScreen();
  });

  test('returns to the trip after a deletion', async () => {
    await pressButton('More actions');
    await pressButton('Delete event');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Spring in Kyoto' })).toBeOnTheScreen();
  });
});

describe('Route', () => {
  function seedStop(name: string, overrides = {}) {
    return seedActivity(context, tripId, {
      destinations: [buildDestination({ name })],
      ...overrides,
    });
  }

  test('joins the addresses of the day in time order, after an ad', async () => {
    const adSpy = jest.spyOn(context.adGate, 'showIfDue');
    await seedStop('Gion', { startTime: '16:00' });
    await seedStop('Fushimi', { startTime: '08:30' });
    await seedStop('Nara', { date: '2027-04-03' });
    await openTripDetail(context);

    await pressButton('Route');

    await expectText(/ 2 stops$/);
    expect(screen.getAllByText(/^(Fushimi|Gion|Nara)$/).map(text => text.props.children)).toEqual([
      'Fushimi',
      'Gion',
    ]);
    expect(adSpy).toHaveBeenCalledTimes(1);
  });

  test('is absent with one address', async () => {
    await seedStop('Gion');
    await openTripDetail(context);
    await expectText('Tea ceremony');

    expect(queryButton('Route')).not.toBeOnTheScreen();
  });

  test.each([
    [2, false, 'Map display is off for this event.'],
    [11, true, 'A route can have at most 10 addresses.'],
  ])('is disabled with %i addresses and mapDisplay %s', async (stopCount, mapDisplay, reason) => {
    await editEvent(context, tripId, { mapDisplay });
    await seedActivity(context, tripId, {
      destinations: range(stopCount).map(() => buildDestination()),
    });

    await openTripDetail(context);

    await expectText(reason);
    expect(queryButton('Route')).toBeDisabled();
  });
});
