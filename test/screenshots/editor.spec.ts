import type { Page } from '@playwright/test';

import { captureScreen, doubleTap, openApp, test, translate } from './support';

function getButton(page: Page, namePrefix: string) {
  return page.getByRole('button', { name: new RegExp(`^${namePrefix}($|, )`) }).first();
}

function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function captureSheet(page: Page, name: string) {
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
}

async function openNewEvent(page: Page) {
  await openApp(page);
  await getButton(page, translate('home:addEvent')).tap();
}

async function openSampleEvent(page: Page, list: 'went' | 'want', title: string) {
  await openApp(page, { data: 'sample' });
  await page.getByRole('tab', { name: translate(`common:list.${list}`) }).tap();
  await page.getByRole('searchbox').fill(title);
  await page.getByTestId('event-card').first().getByText(title).waitFor();
  await doubleTap(getButton(page, title));
  await getInput(page, translate('editor:title')).waitFor();
}

test('new event', async ({ page }) => {
  await openNewEvent(page);
  await captureScreen(page, 'editor-new');

  await getInput(page, translate('editor:tags.label')).fill(
    'a tag name that is far too long to keep',
  );
  await getButton(page, translate('common:save')).tap();
  await captureScreen(page, 'editor-errors');

  await getButton(page, translate('common:cancel')).tap();
  await captureSheet(page, 'editor-discard');
});

test('failed save', async ({ page }) => {
  await openNewEvent(page);
  await getInput(page, translate('editor:title')).fill('Summer Fest');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await getButton(page, translate('common:save')).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'editor-save-failed');
});

test('date and time sheets', async ({ page }) => {
  await openNewEvent(page);
  await getButton(page, translate('editor:endDate')).tap();
  await captureSheet(page, 'editor-end-date');

  await getButton(page, translate('common:close')).tap();
  await getButton(page, translate('editor:startTime')).tap();
  await captureSheet(page, 'editor-start-time');
});

test('saved event', async ({ page }) => {
  await openSampleEvent(page, 'went', 'Aurora Lane: Winter Tour');
  await captureScreen(page, 'editor-saved');

  const deleteButton = getButton(page, translate('editor:deletion.action'));
  await deleteButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-saved-scrolled');

  await page.getByRole('button', { name: '¥' }).first().tap();
  await captureSheet(page, 'editor-budget-item');

  await getButton(page, translate('common:close')).tap();
  await deleteButton.tap();
  await captureSheet(page, 'editor-delete');
});

test('budget item errors and long content', async ({ page }) => {
  await openNewEvent(page);
  const tagNames = Array.from({ length: 14 }, (_, index) => `tour ${2013 + index}`);
  await getInput(page, translate('editor:title')).fill('Midsummer '.repeat(10));
  await getInput(page, translate('editor:tags.label')).fill(
    `${'W'.repeat(30)},${tagNames.join()},`,
  );
  await getButton(page, translate('editor:budget.addItem')).tap();
  await captureSheet(page, 'editor-budget-item-new');

  await getInput(page, translate('editor:budget.label')).fill(
    'Three-day pass with camping and a shuttle',
  );
  await getInput(page, translate('common:budget')).fill('12.5');
  await getInput(page, translate('common:actual')).fill('100000000');
  await getButton(page, translate('common:done')).tap();
  await captureSheet(page, 'editor-budget-item-errors');

  await getInput(page, translate('common:budget')).fill('99999998');
  await getInput(page, translate('common:actual')).fill('99999999');
  await getButton(page, translate('common:done')).tap();
  await getButton(page, translate('editor:budget.addItem')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-long-content');
});

test('series', async ({ page }) => {
  await openSampleEvent(page, 'want', 'Book club');
  await getInput(page, translate('editor:notes')).fill('Upstairs room');
  await getButton(page, translate('common:save')).tap();
  await captureSheet(page, 'editor-scope');

  await getButton(page, translate('common:cancel')).tap();
  await getButton(page, translate('recurrence:title')).tap();
  await getButton(page, translate('recurrence:increaseInterval')).tap();
  await captureSheet(page, 'editor-repeat');

  await getButton(page, translate('common:done')).tap();
  await getButton(page, translate('common:save')).tap();
  await captureSheet(page, 'editor-scope-rule-change');

  await getButton(page, translate('common:cancel')).tap();
  await getButton(page, translate('editor:deletion.action')).tap();
  await captureSheet(page, 'editor-delete-series');
});

test('repeat that ends before the date', async ({ page }) => {
  await openNewEvent(page);
  await getButton(page, translate('recurrence:title')).tap();
  await getButton(page, translate('recurrence:until')).tap();
  await page.getByRole('dialog').getByText('15', { exact: true }).tap();
  await captureSheet(page, 'editor-repeat-no-dates');

  await getButton(page, translate('common:done')).tap();
  await getButton(page, translate('editor:date')).tap();
  await page.getByRole('dialog').getByText('20', { exact: true }).tap();
  await captureScreen(page, 'editor-repeat-error');
});
