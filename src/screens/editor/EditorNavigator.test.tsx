import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { buildRule } from '../../../test/builders/events';
import { pressButton, typeText } from '../../../test/screens/controls';
import { openNewEvent, saveForm, waitForEditorToClose } from '../../../test/screens/editorActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import type { EventDraft } from '../../domain/events/eventDraft';

/** Opens the Detail of the latest Went event. */
async function openDetail(overrides: Partial<EventDraft> = {}) {
  const context = await createTestContext();
  await seedEvent(context, overrides);
  await renderApp(context);
  const [latestCard] = await screen.findAllByLabelText(/^Summer Fest, /);
  fireEvent.press(latestCard);
  await screen.findByRole('button', { name: 'Edit' });
}

test('a save returns to the Detail that opened the Editor', async () => {
  await openDetail();
  await pressButton('Edit');

  await typeText('Title', 'Winter Fest');
  await saveForm();

  expect(await screen.findByRole('heading', { name: /^Winter Fest/ })).toBeOnTheScreen();
});

test('a deletion returns past the Detail of the deleted event', async () => {
  await openDetail();
  await pressButton('Edit');

  await pressButton('Delete event');
  await pressButton('Delete');
  await waitForEditorToClose();

  expect(await screen.findByText('No events yet — tap + to add one')).toBeOnTheScreen();
});

test('an All future deletion returns past the Detail of a later occurrence', async () => {
  await openDetail({ date: '2026-03-02', recurrence: buildRule({ until: '2026-03-09' }) });
  await pressButton(/^Mon 2 Mar 2026/);
  await screen.findByText('Monday 2 March 2026');
  await pressButton('Edit');

  await pressButton('Delete event');
  await pressButton('All future');
  await waitForEditorToClose();

  expect(await screen.findByText('No events yet — tap + to add one')).toBeOnTheScreen();
});

test('Save is disabled during a photo import', async () => {
  const context = await createTestContext();
  context.photoLibrary.selectedUris = ['file:///library/stage.jpg'];
  jest.spyOn(context.imageResizer, 'resizeImage').mockReturnValue(new Promise(noop));
  await openNewEvent(context);

  await pressButton('Library');

  expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
});
