import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { openNewEvent, openSavedEvent } from '../../../test/screens/editorActions';
import { pressHardwareBack } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';

test('Cancel closes an unchanged form without a question', async () => {
  await openNewEvent(await createTestContext());

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
});

test('Cancel closes a form whose change was reverted without a question', async () => {
  await openNewEvent(await createTestContext());
  await selectOption('Want');
  await selectOption('Went');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
});

test.each(['Title', 'Notes', 'Tags'])('Cancel asks before discarding text in %s', async label => {
  await openNewEvent(await createTestContext());
  await typeText(label, 'live');

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('Android back asks before discarding a change', async () => {
  await openNewEvent(await createTestContext());
  await typeText('Title', 'Summer Fest');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('the iOS back swipe asks before discarding a change', async () => {
  await openNewEvent(await createTestContext());
  await typeText('Title', 'Summer Fest');
  const [editorScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

  await performAction(() =>
    fireEvent(editorScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
  );

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('Keep editing returns to the form with its changes', async () => {
  await openNewEvent(await createTestContext());
  await typeText('Title', 'Summer Fest');
  await pressButton('Cancel');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer Fest');
});

test('Discard closes the form and leaves the saved event as it was', async () => {
  const context = await createTestContext();
  await seedEvent(context);
  await openSavedEvent(context);
  await typeText('Title', 'Winter Fest');
  await pressButton('Cancel');

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
  expect(await readAllEvents(context)).toMatchObject([{ title: 'Summer Fest' }]);
});
