import { screen, waitFor } from '@testing-library/react-native';

import { expectText, pressButton } from '../../../test/screens/controls';
import { openTripDetail } from '../../../test/screens/tripActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await seedActivity(context, await seedTrip(context));
  await openTripDetail(context);
});

test('says that the activities of a trip are copied', async () => {
  await pressButton('Copy');

  await expectText('1 activity is copied with its trip.');
});

test('does not offer Someday for a trip', async () => {
  await pressButton('Copy');

  await pressButton(/^Date, /);

  expect(screen.queryByRole('button', { name: 'No date yet' })).not.toBeOnTheScreen();
});

test('Undo deletes the copied activities too', async () => {
  await pressButton('Copy');
  await pressButton('Copy 1 event');
  await expectText('“Spring in Kyoto (copy)” copied to Want');

  await pressButton('Undo');

  await waitFor(async () => expect(await readAllEvents(context)).toHaveLength(2));
});

test('names the trip instead of offering a list while an activity would join it', async () => {
  await pressButton(/^Tea ceremony, /);
  await screen.findByRole('heading', { name: 'Tea ceremony' });

  await pressButton('Copy');

  await expectText('On this date, a copied activity stays part of “Spring in Kyoto”, in Want.');
  expect(screen.queryByRole('radio', { name: 'Went' })).not.toBeOnTheScreen();
});
