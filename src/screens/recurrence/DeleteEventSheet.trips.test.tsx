import { expectText, pressButton, pressControl } from '../../../test/screens/controls';
import { expectCardTitles } from '../../../test/screens/homeActions';
import { openTripDetail } from '../../../test/screens/tripActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedActivity, seedTrip } from '../../../test/support/trips';

beforeEach(async () => {
  const context = await createTestContext();
  const tripId = await seedTrip(context);
  await seedActivity(context, tripId);
  await seedActivity(context, tripId, { title: 'Market lunch' });
  await openTripDetail(context);
  await pressButton('More actions');
  await pressButton('Delete event');
});

test('counts the activities of a trip', async () => {
  await expectText('2 activities are deleted too, with their photos, tickets and costs.');
});

test('keeps the activities as cards on request', async () => {
  await pressControl('switch', 'Keep the activities');
  await pressButton('Delete');

  await expectCardTitles(['Tea ceremony', 'Market lunch']);
});
