import { screen } from '@testing-library/react-native';

import { performAction, pressButton, typeText } from '../../../test/screens/controls';
import {
  openSavedEvent,
  saveForm,
  waitForEditorToClose,
} from '../../../test/screens/editorActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';

let context;
let eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context);
  await openSavedEvent(context);
});

/** Opens the event again from a reminder, saves a photo, and returns to the first Editor. */
async function addPhotoInSecondEditor() {
  context.photoLibrary.selectedUris = ['file:///library/stage.jpg'];
  await performAction(() => context.notifier.pressNotification('2027-01-09'));
  await pressButton('Summer Fest, All day, Went');
  await pressButton('Edit');
  await pressButton('Library');
  await screen.findByLabelText('Photo 1 of 1');
  await screen.findByRole('button', { name: 'Save', disabled: false });
  await pressButton('Save');
  await screen.findByLabelText('Open photo 1 of 1');
  await pressButton('Back');
  await pressButton('Back');
}

test('Save keeps both the typed title and a photo that was saved in the meantime', async () => {
  await typeText('Title', 'Winter Fest');
  await addPhotoInSecondEditor();

  await saveForm();

  expect(await readEvent(context, eventId)).toMatchObject({
    title: 'Winter Fest',
    photos: [{ width: 2048 }],
  });
});

test('Cancel asks no question about a change that was saved in the meantime', async () => {
  await addPhotoInSecondEditor();
  await screen.findByLabelText('Photo 1 of 1');

  await pressButton('Cancel');

  await waitForEditorToClose();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
