import { fireEvent, screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { performAction, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import {
  openSavedEvent,
  saveForm,
  waitForEditorToClose,
} from '../../../test/screens/editorActions';
import { pickDate } from '../../../test/screens/pickerActions';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, seedEvent } from '../../../test/support/seedData';
import * as saveEventService from '../../services/events/saveEvent';

/** Five Mondays, from 2027-03-01 to 2027-03-29. */
async function seedSeries() {
  const context = await createTestContext();
  const recurrence = buildRule({ until: '2027-03-29' });
  await seedEvent(context, { list: 'want', date: '2027-03-01', recurrence });
  return context;
}

async function openOccurrence(context: TestContext, cardIndex: number) {
  await openSavedEvent(context, { list: 'Want', cardIndex });
}

async function readField(context: TestContext, fieldName: 'date' | 'list' | 'notes') {
  return (await readAllEvents(context)).map(event => event[fieldName]);
}

test.each([
  ['This one', ['', '', 'Hall B', '', '']],
  ['All future', ['', '', 'Hall B', 'Hall B', 'Hall B']],
] as const)('%s applies the edit to its occurrences', async (scope, expectedNotes) => {
  const context = await seedSeries();
  await openOccurrence(context, 2);

  await typeText('Notes', 'Hall B');
  await saveForm(scope);

  expect(await readField(context, 'notes')).toEqual(expectedNotes);
});

test('states how many events All future changes, and nothing that does not apply', async () => {
  await openOccurrence(await seedSeries(), 2);
  await typeText('Notes', 'Hall B');

  await pressButton('Save');

  expect(await screen.findByText('Changes 2 later events')).toBeOnTheScreen();
  expect(
    screen.queryByText(/^(Moves|Removes|Adds|Keeps|Ends|Includes|Overwrites) /),
  ).not.toBeOnTheScreen();
});

test('asks for no scope when only the list changed', async () => {
  const context = await seedSeries();
  await openOccurrence(context, 0);

  await selectOption('Went');
  await saveForm();

  expect(await readField(context, 'list')).toEqual(['went', 'want', 'want', 'want', 'want']);
});

test('Cancel returns to the form with the edit unsaved', async () => {
  const context = await seedSeries();
  await openOccurrence(context, 0);
  await typeText('Notes', 'Hall B');
  await pressButton('Save');
  await screen.findByText('It repeats every week.');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hall B');
  expect(await readField(context, 'notes')).toEqual(['', '', '', '', '']);
});

test('has one confirm button after a rule change', async () => {
  await openOccurrence(await seedSeries(), 0);
  await pressButton('Repeat, Every week until 29 Mar 2027');
  await pressButton('Longer interval');
  await pressButton('Done');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Save changes' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /This one|All future/ })).not.toBeOnTheScreen();
});

test('counts the events that a rule change removes, and names the one that stays', async () => {
  const context = await seedSeries();
  const occurrences = await readAllEvents(context);
  await editEvent(context, occurrences[3].id, { notes: 'Guest speaker' }, 'thisOne');
  await openOccurrence(context, 0);
  await pressButton('Repeat, Every week until 29 Mar 2027');
  await pressButton('Do not repeat');

  await pressButton('Save');

  expect(await screen.findByText('Removes 3 later events')).toBeOnTheScreen();
  expect(screen.getByText('Keeps “Summer Fest” on 22 Mar 2027')).toBeOnTheScreen();
});

test('saves an occurrence that lies past the end of its series', async () => {
  const context = await seedSeries();
  const occurrences = await readAllEvents(context);
  await editEvent(context, occurrences[4].id, { date: '2027-04-10' }, 'thisOne');
  await openOccurrence(context, 4);

  await typeText('Notes', 'Postponed');
  await saveForm('This one');

  expect(await readField(context, 'notes')).toEqual(['', '', '', '', 'Postponed']);
});

test('states where All future moves the later events, and how many are in Went', async () => {
  const context = await seedSeries();
  const occurrences = await readAllEvents(context);
  await editEvent(context, occurrences[3].id, { list: 'went' });
  await openOccurrence(context, 1);
  await pickDate('Date', '2027-03-11');

  await pressButton('Save');

  expect(await screen.findByText('Moves 3 later events to Thursdays')).toBeOnTheScreen();
  expect(screen.getByText('Includes 1 event in Went')).toBeOnTheScreen();
});

test('offers only This one for a move before the previous event, and names that event', async () => {
  await openOccurrence(await seedSeries(), 2);
  await pickDate('Date', '2027-03-05');

  await pressButton('Save');

  expect(await screen.findByText(/“Summer Fest” on Mon 8 Mar 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'This one' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'All future' })).not.toBeOnTheScreen();
});

test('disables All future when its events cannot be counted', async () => {
  await openOccurrence(await seedSeries(), 0);
  await typeText('Notes', 'Hall B');
  jest.spyOn(saveEventService, 'previewEventSave').mockRejectedValueOnce(new Error('I/O'));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be counted/);
  expect(screen.getByRole('button', { name: 'All future' })).toBeDisabled();
});

test('counts the later events whose own notes All future replaces', async () => {
  const context = await seedSeries();
  const occurrences = await readAllEvents(context);
  await editEvent(context, occurrences[3].id, { notes: 'Sang the solo' }, 'thisOne');
  await openOccurrence(context, 1);
  await typeText('Notes', 'Hall B');

  await pressButton('Save');

  expect(await screen.findByText('Overwrites your own edits to 1 event')).toBeOnTheScreen();
});

test('closes the Editor, not the day that a reminder has opened during the save', async () => {
  const context = await seedSeries();
  await openOccurrence(context, 1);
  await typeText('Notes', 'Hall B');
  await pressButton('Save');
  const scopeButton = await screen.findByRole('button', { name: 'This one' });

  await performAction(() => {
    fireEvent.press(scopeButton);
    context.notifier.pressNotification('2027-03-01');
  });

  await waitForEditorToClose();
  expect(await screen.findByRole('button', { name: 'Copy this day' })).toBeOnTheScreen();
});
