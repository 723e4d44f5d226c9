import { fillField } from '../e2e/pages/editorPage';
import {
  captureScreen,
  captureWhenVisible,
  getButton,
  getSheet,
  injectFault,
  openApp,
  openEditor,
  openNewEvent,
  selectDay,
  selectList,
  selectOption,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';

test('new event', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await captureScreen(page, 'editor-new');

  await fillField(page, translate('editor:tags.label'), 'a tag name that is far too long to keep');
  await tapButton(page, translate('common:save'));
  await captureScreen(page, 'editor-errors');

  await tapButton(page, translate('common:cancel'));
  await captureWhenVisible(getSheet(page), 'editor-discard');
});

test('notes over the limit', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await fillField(page, translate('editor:notes'), 'Doors open at six. '.repeat(270));
  await fillField(page, translate('editor:title'), 'Summer Fest');
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(page.getByRole('alert'), 'editor-notes-too-long');
});

test('failed save', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await fillField(page, translate('editor:title'), 'Summer Fest');
  await injectFault(page, 'sqlDriver', 'fail');
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(page.getByRole('alert'), 'editor-save-failed');
});

test('date and time sheets', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await tapRow(page, translate('editor:endDate'));
  await captureWhenVisible(getSheet(page), 'editor-end-date');

  await tapButton(page, translate('common:close'));
  await tapRow(page, translate('editor:startTime'));
  await captureWhenVisible(getSheet(page), 'editor-start-time');

  await tapButton(page, translate('common:done'));
  await tapRow(page, translate('editor:endTime'));
  await captureWhenVisible(getSheet(page), 'editor-end-time');

  await tapButton(page, translate('common:done'));
  await captureScreen(page, 'editor-times');
});

test('saved event', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openEditor(page, 'Aurora Lane: Winter Tour');
  await captureScreen(page, 'editor-saved');

  const deleteButton = getButton(page, translate('editor:deletion.action'));
  await deleteButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-saved-scrolled');

  await page.getByRole('button', { name: '¥' }).first().tap();
  await captureWhenVisible(getSheet(page), 'editor-budget-item');

  await tapButton(page, translate('common:close'));
  await deleteButton.tap();
  await captureWhenVisible(getSheet(page), 'editor-delete');
});

test('budget item errors', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await tapButton(page, translate('editor:budget.addItem'));
  await captureWhenVisible(getSheet(page), 'editor-budget-item-new');

  await fillField(
    page,
    translate('editor:budget.label'),
    'Three-day pass with camping and a shuttle',
  );
  await fillField(page, translate('common:budget'), '12.5');
  await fillField(page, translate('common:actual'), '100000000');
  await tapButton(page, translate('common:done'));
  await captureWhenVisible(getSheet(page), 'editor-budget-item-errors');
});

test('series', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await selectList(page, 'want');
  await openEditor(page, 'Book club');
  await fillField(page, translate('editor:notes'), 'Upstairs room');
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(getSheet(page), 'editor-scope');

  await tapButton(page, translate('common:cancel'));
  await tapRow(page, translate('recurrence:title'));
  await tapButton(page, translate('recurrence:increaseInterval'));
  await captureWhenVisible(getSheet(page), 'editor-repeat');

  await tapButton(page, translate('common:done'));
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(getSheet(page), 'editor-scope-rule-change');

  await tapButton(page, translate('common:cancel'));
  await tapButton(page, translate('editor:deletion.action'));
  await captureWhenVisible(getSheet(page), 'editor-delete-series');
});

test('repeat that ends before the date', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await tapRow(page, translate('recurrence:title'));
  await tapRow(page, translate('recurrence:until'));
  await selectDay(page, 15);
  await captureWhenVisible(getSheet(page), 'editor-repeat-no-dates');

  await tapButton(page, translate('common:done'));
  await tapRow(page, translate('editor:date'));
  await selectDay(page, 20);
  await captureScreen(page, 'editor-repeat-error');
});

test('repeat with over 1,000 occurrences', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await tapRow(page, translate('recurrence:title'));
  await selectOption(page, translate('recurrence:frequency.weekly'));
  await tapRow(page, translate('recurrence:until'));
  await tapButton(page, new RegExp(translate('common:calendar.chooseMonth', { title: '' })));
  await captureScreen(page, 'calendar-months');

  await tapButton(page, new RegExp(translate('common:calendar.chooseYear', { title: '' })));
  await tapButton(page, translate('common:calendar.laterYears'));
  await tapButton(page, translate('common:calendar.laterYears'));
  await captureScreen(page, 'calendar-years');

  await tapButton(page, /^2050年?$/);
  await tapButton(page, /^(September|9月)$/);
  await captureScreen(page, 'calendar-long-month');

  await selectDay(page, 15);
  await captureWhenVisible(page.getByRole('alert'), 'editor-repeat-too-many');
});
