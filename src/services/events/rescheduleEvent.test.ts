import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import { rescheduleEvent, undoReschedule } from './rescheduleEvent';

const PAST_EVENT = {
  list: 'want',
  date: '2027-01-01',
  endDate: '2027-01-03',
  startTime: '10:00',
  endTime: '18:00',
};
const SERIES = { ...PAST_EVENT, recurrence: buildRule({ until: '2027-01-08' }) };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('a new date keeps the times and the duration', async () => {
  const eventId = await seedEvent(context, PAST_EVENT);

  await rescheduleEvent(context, { eventId, date: '2027-02-27' });

  expect(await readEvent(context, eventId)).toMatchObject({
    ...PAST_EVENT,
    date: '2027-02-27',
    endDate: '2027-03-01',
  });
});

test('a null date clears the times and the end date', async () => {
  const eventId = await seedEvent(context, PAST_EVENT);

  await rescheduleEvent(context, { eventId, date: null });

  expect(await readEvent(context, eventId)).toMatchObject({
    date: null,
    endDate: null,
    startTime: null,
    endTime: null,
  });
});

test('a new date for an occurrence is a This one edit', async () => {
  const eventId = await seedEvent(context, SERIES);

  await rescheduleEvent(context, { eventId, date: '2027-01-20' });

  expect(await readAllEvents(context)).toMatchObject([
    { date: '2027-01-08', isModified: false },
    { date: '2027-01-20', occurrenceDate: '2027-01-01', isModified: true },
  ]);
});

test('refuses a null date for an occurrence', async () => {
  const eventId = await seedEvent(context, SERIES);

  await expect(rescheduleEvent(context, { eventId, date: null })).rejects.toThrow(
    'date must not be null',
  );
});

test.each(['trip', 'activity'])('refuses a null date for the %s', async role => {
  const trip = await seedEvent(context, PAST_EVENT);
  const activity = await seedEvent(context, { ...PAST_EVENT, tripId: trip });
  const eventId = { trip, activity }[role];

  await expect(rescheduleEvent(context, { eventId, date: null })).rejects.toThrow(
    'date must not be null',
  );
});

test.each([
  ['a move to Someday', PAST_EVENT, null],
  ['a new date of an occurrence', SERIES, '2027-01-20'],
])('undoes %s', async (_name, fields, date) => {
  const formerEvent = await readEvent(context, await seedEvent(context, fields));
  await rescheduleEvent(context, { eventId: formerEvent.id, date });

  await undoReschedule(context, formerEvent);

  expect(await readEvent(context, formerEvent.id)).toEqual(formerEvent);
});
