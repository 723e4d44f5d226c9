import { unescape } from 'es-toolkit';

import { buildDestination } from '../../../test/builders/events';
import { seedChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { listActivities } from '../../database/repositories/tripRepository';
import { createFormatter } from '../../i18n/formatter';
import { buildTripHtml } from './buildTripHtml';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function buildHtml(tripId: string) {
  return buildTripHtml({
    trip: await readEvent(context, tripId),
    activities: await listActivities(context.database, tripId),
    formatter: createFormatter('en', buildDeviceLocale()),
  });
}

/** Returns the text of the body, with one space between elements. */
async function buildText(tripId: string) {
  const [, body] = (await buildHtml(tripId)).split('<body>');
  return unescape(body.replace(/(\s|<[^>]+>)+/g, ' '));
}

test('lists each day with its activities, their addresses and their notes', async () => {
  const tripId = await seedTrip(context, { endDate: '2027-04-03', notes: 'Rail pass' });
  await seedActivity(context, tripId, {
    date: '2027-04-03',
    startTime: '16:00',
    destinations: [buildDestination({ name: 'Gion', address: '1 Main Street' })],
    notes: 'Bring socks',
  });

  expect(await buildText(tripId)).toContain(
    'Rail pass Day 1 Friday 2 April 2027 No activities ' +
      'Day 2 Saturday 3 April 2027 16:00 Tea ceremony Gion 1 Main Street Bring socks',
  );
});

test('omits an event that is not an activity', async () => {
  await seedEvent(context, { date: '2027-04-03' });

  expect(await buildText(await seedTrip(context))).not.toContain('Summer Fest');
});

test('lists an activity on each of its days, with its notes on the first', async () => {
  const tripId = await seedTrip(context);
  await seedActivity(context, tripId, { title: 'Ryokan', endDate: '2027-04-03', notes: 'Room 4' });

  expect((await buildText(tripId)).match(/Ryokan|Room 4/g)).toEqual(['Ryokan', 'Room 4', 'Ryokan']);
});

test('lists only the open to-dos of the trip and its activities', async () => {
  const tripId = await seedTrip(context);
  await seedChecklist(context, tripId, [
    { text: 'Buy yen' },
    { text: 'Book flights', isDone: true },
  ]);
  await seedChecklist(context, await seedActivity(context, tripId), [
    { text: 'Reserve', dueDate: '2027-03-20', dueTime: '10:00' },
  ]);

  const text = await buildText(tripId);

  expect(text).toMatch(/Buy yen Day 1 .* Tea ceremony Reserve due 20 Mar 2027 10:00/);
  expect(text).not.toContain('Book flights');
});

test('ends with the converted total and its rate', async () => {
  const { tripId } = await seedTwoCurrencyTrip(context);
  await seedRate(context, tripId);

  expect(await buildText(tripId)).toContain(
    'Total for the trip ¥10,000 = £52.80 ≈ £2,530.47 of £4,000.00',
  );
});

test('keeps a currency without a rate apart', async () => {
  const { tripId } = await seedTwoCurrencyTrip(context);

  expect(await buildText(tripId)).toContain(
    'No exchange rate for JPY £1,640.00 of £4,000.00 ¥168,650',
  );
});

test('escapes the title and the to-dos', async () => {
  const tripId = await seedTrip(context, { title: '<script>' });
  await seedChecklist(context, tripId, [{ text: '<script>' }]);

  expect(await buildHtml(tripId)).not.toContain('<script>');
});
