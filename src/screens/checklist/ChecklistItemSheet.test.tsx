import { screen, waitFor } from '@testing-library/react-native';

import { expectItemTexts, openChecklist } from '../../../test/screens/checklistActions';
import { expectText, pressButton, typeText } from '../../../test/screens/controls';
import { pickTime } from '../../../test/screens/pickerActions';
import { failStatement } from '../../../test/support/queryInspection';

async function typeNewItem(text: string) {
  await pressButton('Add to-do');
  await typeText('To-do', text);
}

async function pickTomorrow() {
  await pressButton('Due date, None');
  await pressButton('Sunday 10 January 2027');
}

test('adds one item for each pasted line', async () => {
  await openChecklist([]);

  await typeNewItem('Passport\nCharger\n');
  await pressButton('Save 2 to-dos');

  await expectItemTexts(['Passport', 'Charger']);
});

test('schedules the notification once the first due date gets the permission', async () => {
  const { notifier } = await openChecklist([], { isGranted: false });
  notifier.grantsPermissionOnRequest = true;

  await typeNewItem('Pay');
  await pickTomorrow();
  await pickTime('Due time', '23:00');
  await pressButton('Save');

  await waitFor(() =>
    expect(notifier.pendingDeadlines).toMatchObject([{ date: '2027-01-10', time: '22:00' }]),
  );
});

test('reports a refused permission on the item', async () => {
  await openChecklist([], { isGranted: false });

  await typeNewItem('Pay');
  await pickTomorrow();
  await pressButton('Save');

  await expectText('Notifications are not allowed');
});

test('opens the system settings when the permission stays refused', async () => {
  const items = [{ text: 'Pay', dueDate: '2027-01-10' }];
  const { notifier } = await openChecklist(items, { isGranted: false });
  await pressButton(/^Pay, /);

  await pressButton('Allow');

  await waitFor(() => expect(notifier.openedSettings).toEqual(['notifications']));
});

test('refuses a paste that exceeds 200 items', async () => {
  await openChecklist([{}]);

  await typeNewItem('Pack\n'.repeat(200));
  await pressButton('Save 200 to-dos');

  await expectText('An event can have up to 200 to-dos.');
});

test('keeps the text after a failed save', async () => {
  const { sqlDriver } = await openChecklist([]);
  await typeNewItem('Passport');
  failStatement(sqlDriver, 'insert into "checklistItem"');

  await pressButton('Save');

  await expectText(/^This could not be saved/);
  expect(screen.getByLabelText('To-do')).toHaveDisplayValue('Passport');
});

test('edits the text of an item', async () => {
  await openChecklist([{ text: 'Pasport' }]);

  await pressButton('Pasport');
  await typeText('To-do', 'Passport');
  await pressButton('Save');

  await expectItemTexts(['Passport']);
});

test('removes dueTime with dueDate', async () => {
  await openChecklist([{ text: 'Pay', dueDate: '2027-01-10', dueTime: '23:00' }]);
  await pressButton('Pay, tomorrow 23:00');

  await pressButton(/^Due date, /);
  await pressButton('Remove due date');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText(/23:00/)).toBeNull());
});

test('undoes the deletion of the only item', async () => {
  await openChecklist([{ text: 'Passport' }]);
  await pressButton('Passport');
  await pressButton('Delete to-do');
  await expectItemTexts([]);

  await pressButton('Undo');

  await expectItemTexts(['Passport']);
});
