import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { expectItemTexts, openChecklist } from '../../../test/screens/checklistActions';
import {
  expectText,
  performAction,
  pressButton,
  pressControl,
} from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { renderApp } from '../../../test/screens/renderApp';
import { seedEventWithChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';

test('is omitted without items', async () => {
  await openChecklist([]);

  expect(screen.queryByText('To-do')).toBeNull();
});

test('counts an item as done after a press on its checkbox', async () => {
  await openChecklist([{ text: 'Passport' }, { text: 'Charger' }]);

  await pressControl('checkbox', 'Passport');

  await expectText('1 of 2');
});

test('reports a checkbox change that cannot be saved', async () => {
  const { sqlDriver } = await openChecklist([{ text: 'Passport' }]);
  failStatement(sqlDriver, 'insert into "checklistItem"');

  await pressControl('checkbox', 'Passport');

  await expectText(/^This could not be saved/);
});

test.each([
  [false, 'overdue · 4 Jan'],
  [true, '4 Jan'],
])('shows a past dueDate with isDone %s as "%s"', async (isDone, expectedText) => {
  await openChecklist([{ dueDate: '2027-01-04', isDone }]);

  await expectText(expectedText);
});

test('reorders the items', async () => {
  await openChecklist([{ text: 'Passport' }, { text: 'Charger' }]);

  await pressButton('Reorder to-dos');
  await pressButton('Move Charger up');
  await pressButton('Finish reordering');

  await expectItemTexts(['Charger', 'Passport']);
});

test('offers the items of the previous occurrence', async () => {
  const context = await createTestContext();
  const recurrence = buildRule({ until: '2027-01-08' });
  await seedEventWithChecklist(context, [{ text: 'Apron' }], {
    list: 'went',
    date: '2027-01-01',
    recurrence,
  });
  await openFirstDetail(context);

  await pressButton("Use last time's to-dos");

  await expectItemTexts(['Apron']);
});

test('opens from the notification of an item', async () => {
  const context = await createTestContext();
  const eventId = await seedEventWithChecklist(context, [{ text: 'Pay' }]);
  await renderApp(context);

  await performAction(() => context.notifier.pressDeadline(eventId));

  await expectItemTexts(['Pay']);
});
