import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { pressButton, typeText } from '../../../test/screens/controls';
import {
  openNewEvent,
  openSavedEvent,
  waitForEditorToClose,
} from '../../../test/screens/editorActions';
import { seedAttachment } from '../../../test/support/attachments';
import { seedEventWithChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, seedEvent, stagePhoto } from '../../../test/support/seedData';
import * as changeSetRepository from '../../database/repositories/changeSetRepository';

describe('a single event', () => {
  async function openEvent() {
    const context = await createTestContext();
    const photos = [await stagePhoto(context), await stagePhoto(context)];
    await seedAttachment(context, await seedEvent(context, { photos }));
    await openSavedEvent(context);
    return context;
  }

  test('cannot be deleted before it is saved', async () => {
    await openNewEvent(await createTestContext());

    expect(screen.queryByRole('button', { name: 'Delete event' })).not.toBeOnTheScreen();
  });

  test('is named in the confirmation, with its photo and ticket counts', async () => {
    await openEvent();

    await pressButton('Delete event');

    expect(await screen.findByRole('heading', { name: 'Delete “Summer Fest”?' })).toBeOnTheScreen();
    expect(screen.getByText('Its 2 photos are deleted with it.')).toBeOnTheScreen();
    expect(screen.getByText('Its ticket is deleted with it.')).toBeOnTheScreen();
  });

  test('is deleted without a question about unsaved changes', async () => {
    const context = await openEvent();
    await typeText('Title', 'Winter Fest');

    await pressButton('Delete event');
    await pressButton('Delete');
    await waitForEditorToClose();

    expect(await readAllEvents(context)).toEqual([]);
  });

  test('is kept when the confirmation is cancelled', async () => {
    const context = await openEvent();
    await pressButton('Delete event');
    await screen.findByText('This cannot be undone.');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    expect(await readAllEvents(context)).toHaveLength(1);
  });

  test('shows the error in the sheet when the deletion fails', async () => {
    await openEvent();
    await pressButton('Delete event');
    jest.spyOn(changeSetRepository, 'applyChangeSet').mockRejectedValueOnce(new Error('I/O'));

    await pressButton('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This could not be deleted/);
  });
});

describe('the second of four occurrences', () => {
  async function openConfirmation() {
    const context = await createTestContext();
    const recurrence = buildRule({ until: '2027-03-22' });
    await seedEvent(context, { list: 'want', date: '2027-03-01', recurrence });
    const occurrences = await readAllEvents(context);
    await editEvent(context, occurrences[3].id, { photos: [await stagePhoto(context)] });
    await seedAttachment(context, occurrences[2].id);
    await openSavedEvent(context, { list: 'Want', cardIndex: 1 });
    await pressButton('Delete event');
    return context;
  }

  test('states how many events, photos and tickets All future deletes', async () => {
    await openConfirmation();

    expect(await screen.findByText('Deletes this event and the 2 after it')).toBeOnTheScreen();
    expect(screen.getByText('Deletes 1 photo')).toBeOnTheScreen();
    expect(screen.getByText('Deletes 1 ticket')).toBeOnTheScreen();
  });

  test.each([
    ['This one', ['2027-03-01', '2027-03-15', '2027-03-22']],
    ['All future', ['2027-03-01']],
  ])('%s deletes its occurrences', async (scope, expectedDates) => {
    const context = await openConfirmation();

    await pressButton(scope);
    await waitForEditorToClose();

    expect((await readAllEvents(context)).map(event => event.date)).toEqual(expectedDates);
  });

  test('reports the number of deleted events in a snackbar', async () => {
    await openConfirmation();

    await pressButton('All future');

    expect(await screen.findByRole('status')).toHaveTextContent('Deleted 3 dates of “Summer Fest”');
  });
});

test('counts the checklist items that All future deletes', async () => {
  const context = await createTestContext();
  const recurrence = buildRule({ until: '2027-02-06' });
  await seedEventWithChecklist(context, [{}, {}], {
    title: 'Summer Fest',
    list: 'went',
    recurrence,
  });
  await openSavedEvent(context);

  await pressButton('Delete event');

  expect(await screen.findByText('Deletes 2 to-dos')).toBeOnTheScreen();
});
