import { screen } from '@testing-library/react-native';

import { expectText, pressButton, pressControl } from '../../../test/screens/controls';
import { openTripDetail } from '../../../test/screens/tripActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { seedTrip } from '../../../test/support/trips';

let context;
let tripId;

beforeEach(async () => {
  context = await createTestContext();
  tripId = await seedTrip(context);
});

/** Saves an event within the trip's dates, then selects it in the sheet. */
async function selectCandidate(list: string): Promise<string> {
  const eventId = await seedEvent(context, { list, date: '2027-04-02' });
  await openTripDetail(context);
  await pressButton('Add existing events');
  await pressControl('checkbox', /^Summer Fest, /);
  return eventId;
}

test('adds an event of the same list without a question', async () => {
  const eventId = await selectCandidate('want');

  await pressButton('Add 1 event');

  await expectText('1 event added to “Spring in Kyoto”');
  expect(await readEvent(context, eventId)).toMatchObject({ tripId });
});

test('asks before it adds an event of the other list', async () => {
  const eventId = await selectCandidate('went');

  await pressButton('Add 1 event');

  await expectText('Move to Want?');
  expect(await readEvent(context, eventId)).toMatchObject({ tripId: null, list: 'went' });
});

test('moves an event of the other list once confirmed', async () => {
  const eventId = await selectCandidate('went');
  await pressButton('Add 1 event');

  await pressButton('Move and add');

  await expectText('1 event added to “Spring in Kyoto”');
  expect(await readEvent(context, eventId)).toMatchObject({ tripId, list: 'want' });
});

test('shows a failed save and keeps the selection', async () => {
  await selectCandidate('want');
  failStatement(context.sqlDriver, 'insert into "event"');

  await pressButton('Add 1 event');

  await expectText(/^This could not be saved/);
  expect(screen.getByRole('checkbox', { name: /^Summer Fest, / })).toBeChecked();
});

test('says when there is no event to add', async () => {
  await openTripDetail(context);

  await pressButton('More actions');
  await pressButton('Add existing events');

  await expectText('No events to add');
});
