import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { SORT_KEYS, sortEvents } from '../../database/eventSorting';
import { undoEventMove } from '../../database/repositories/eventMoveRepository';
import { moveEvents } from '../events/moveEvents';
import { updateEvent } from '../events/updateEvent';
import { addActivities } from './addActivities';

let context;
let tripId;
let activityId;

beforeEach(async () => {
  context = await createTestContext();
  tripId = await seedTrip(context);
  activityId = await seedActivity(context, tripId, { date: '2027-04-03', endDate: '2027-04-04' });
});

describe('one level', () => {
  test('refuses an activity of an activity', async () => {
    await expect(seedActivity(context, activityId)).rejects.toThrow('tripId must be null');
  });

  test('refuses a trip as an activity', async () => {
    const addition = { tripId: await seedTrip(context), eventIds: [tripId] };

    await expect(addActivities(context, addition)).rejects.toThrow('tripId must be null');
  });

  test('refuses an event as its own activity', async () => {
    const eventId = await seedEvent(context);

    await expect(editEvent(context, eventId, { tripId: eventId })).rejects.toThrow(
      'tripId must be null',
    );
  });
});

describe('no repeat', () => {
  test('refuses a rule on an activity', async () => {
    await expect(editEvent(context, activityId, { recurrence: buildRule() })).rejects.toThrow(
      'recurrenceId must be null',
    );
  });

  test('refuses an occurrence as an activity', async () => {
    const eventIds = [await seedEvent(context, { recurrence: buildRule({ until: '2027-01-16' }) })];

    await expect(addActivities(context, { tripId, eventIds })).rejects.toThrow(
      'recurrenceId must be null',
    );
  });
});

describe('no Someday', () => {
  test('refuses a trip without a date', async () => {
    await expect(editEvent(context, tripId, { date: null, endDate: null })).rejects.toThrow('date');
  });

  test('refuses an activity without a date', async () => {
    await expect(
      updateEvent(context, activityId, () => ({ date: null, endDate: null })),
    ).rejects.toThrow('date must be set');
  });

  test.each([
    ['an activity', eventId => seedActivity(context, eventId)],
    ['a start time', eventId => editEvent(context, eventId, { startTime: '19:00' })],
  ])(
    'undoing the move of a Someday event keeps its date once it has %s',
    async (_name, changeEvent) => {
      const eventId = await seedEvent(context, { list: 'want', date: null });
      const { snapshot } = await moveEvents(context, {
        eventIds: [eventId],
        list: 'went',
        date: '2027-01-08',
      });
      await changeEvent(eventId);

      await undoEventMove(context.database, snapshot, context.clock.getCurrentTime());

      expect(await readEvent(context, eventId)).toMatchObject({ list: 'want', date: '2027-01-08' });
    },
  );
});

describe('same list', () => {
  test('saves an activity in the list of its trip', async () => {
    await editEvent(context, activityId, { list: 'went' });

    expect(await readEvent(context, activityId)).toMatchObject({ list: 'want' });
  });

  test('moves an added event to the list of the trip', async () => {
    const eventId = await seedEvent(context, { list: 'went' });

    await addActivities(context, { tripId, eventIds: [eventId] });

    expect(await readEvent(context, eventId)).toMatchObject({ tripId, list: 'want' });
  });

  test('a save that changes the list of a trip changes that of its activities', async () => {
    await editEvent(context, tripId, { list: 'went' });

    expect(await readEvent(context, activityId)).toMatchObject({ list: 'went' });
  });

  test('a move of a trip moves its activities', async () => {
    await moveEvents(context, { eventIds: [tripId], list: 'went' });

    expect(await readEvent(context, activityId)).toMatchObject({ list: 'went' });
  });

  test('a move of a trip appends its activities to the custom order', async () => {
    for (const title of ['First', 'Second', 'Third']) {
      await seedEvent(context, { title, list: 'went' });
    }

    await moveEvents(context, { eventIds: [tripId], list: 'went' });

    const events = sortEvents(context.database.selectFrom('event'), SORT_KEYS.custom);
    const rows = await events.select('id').execute();
    expect(rows.slice(3)).toEqual([{ id: tripId }, { id: activityId }]);
  });

  test('undoing the move of a trip returns its activities', async () => {
    const { snapshot } = await moveEvents(context, { eventIds: [tripId], list: 'went' });

    await undoEventMove(context.database, snapshot, context.clock.getCurrentTime());

    expect(await readEvent(context, activityId)).toMatchObject({ list: 'want' });
  });

  test('ignores the move of an activity', async () => {
    await moveEvents(context, { eventIds: [activityId], list: 'went' });

    expect(await readEvent(context, activityId)).toMatchObject({ list: 'want' });
  });

  test('does not undo the move of an event that has since joined a trip', async () => {
    const eventId = await seedEvent(context, { list: 'went' });
    const { snapshot } = await moveEvents(context, { eventIds: [eventId], list: 'want' });
    await addActivities(context, { tripId, eventIds: [eventId] });

    await undoEventMove(context.database, snapshot, context.clock.getCurrentTime());

    expect(await readEvent(context, eventId)).toMatchObject({ list: 'want' });
  });
});

describe('dates of a trip from 2 to 6 April', () => {
  test.each([
    ['2027-04-09', '2027-04-13', '2027-04-10', '2027-04-11'],
    ['2027-03-30', '2027-04-03', '2027-03-31', '2027-04-01'],
    ['2027-05-02', '2027-05-09', '2027-05-03', '2027-05-04'],
  ])(
    'a move to %s – %s moves the activity',
    async (date, endDate, expectedDate, expectedEndDate) => {
      await editEvent(context, tripId, { date, endDate });

      expect(await readEvent(context, activityId)).toMatchObject({
        date: expectedDate,
        endDate: expectedEndDate,
      });
    },
  );

  test.each([
    ['2027-04-01', '2027-04-06'],
    ['2027-04-02', '2027-04-09'],
    ['2027-04-01', '2027-04-07'],
    ['2027-04-05', null],
  ])('a change of length to %s – %s keeps the date of the activity', async (date, endDate) => {
    await editEvent(context, tripId, { date, endDate });

    expect(await readEvent(context, activityId)).toMatchObject({ date: '2027-04-03' });
  });

  test('clamps a moved activity to the last supported date', async () => {
    await editEvent(context, tripId, { date: '2199-12-31', endDate: null });

    expect(await readEvent(context, activityId)).toMatchObject({ date: '2199-12-31' });
  });
});

describe('a yearly trip', () => {
  let nextTripId;

  beforeEach(async () => {
    const recurrence = buildRule({ freq: 'yearly', until: '2028-12-31' });
    await editEvent(context, tripId, { recurrence });
    nextTripId = (await readAllEvents(context)).at(-1).id;
  });

  test('generates its next occurrence without activities', async () => {
    expect(await readEvent(context, nextTripId)).toMatchObject({
      date: '2028-04-02',
      activityCount: 0,
    });
  });

  test('an All future move moves the activities of each occurrence', async () => {
    const nextActivityId = await seedActivity(context, nextTripId, { date: '2028-04-05' });

    await editEvent(context, tripId, { date: '2027-04-12', endDate: '2027-04-16' }, 'allFuture');

    expect(await readEvent(context, activityId)).toMatchObject({ date: '2027-04-13' });
    expect(await readEvent(context, nextActivityId)).toMatchObject({ date: '2028-04-15' });
  });

  test('ending the repeat keeps an occurrence that has activities', async () => {
    await seedActivity(context, nextTripId);

    await editEvent(context, tripId, { recurrence: null }, 'allFuture');

    expect(await readEvent(context, nextTripId)).toMatchObject({ activityCount: 1 });
  });
});
