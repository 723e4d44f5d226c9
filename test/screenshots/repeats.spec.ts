import type { Page } from '@playwright/test';

import { fillField } from '../e2e/pages/editorPage';
import { getCards } from '../e2e/pages/homePage';
import { doubleTapElement, restartApp, setCurrentTime, tapElement } from '../e2e/support';
import {
  captureScreen,
  captureWhenVisible,
  getButton,
  getSheet,
  openApp,
  openNewEvent,
  selectDay,
  selectList,
  selectOption,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';

async function pickDay(page: Page, rowTitle: string, dayNumber: number) {
  await tapRow(page, rowTitle);
  await selectDay(page, dayNumber);
  await getSheet(page).waitFor({ state: 'hidden' });
}

async function saveToHome(page: Page, ...scopeLabels: string[]) {
  for (const label of [translate('common:save'), ...scopeLabels]) {
    await tapButton(page, label);
  }
  await getButton(page, translate('home:addEvent')).waitFor();
}

// Fills in a new event on every Tuesday from 2027-02-02.
test.beforeEach(async ({ page }) => {
  await openApp(page, { currentTime: '2027-02-02T09:00' });
  await selectList(page, 'want');
  await openNewEvent(page);
  await page.getByRole('textbox').first().fill('Choir');
  await tapRow(page, translate('recurrence:title'));
  await selectOption(page, translate('recurrence:frequency.weekly'));
  await tapButton(page, translate('common:done'));
});

test('an event that outlasts its period', async ({ page }) => {
  await pickDay(page, translate('editor:endDate'), 23);
  await captureScreen(page, 'repeat-long-event');
});

test('edits of a series with own data', async ({ page }) => {
  test.slow(true, 'It captures four sheets');
  await saveToHome(page);
  await doubleTapElement(getCards(page).nth(2));
  await selectOption(page, translate('common:list.went'));
  await fillField(page, translate('editor:notes'), 'Solo');
  await saveToHome(page, translate('recurrence:scope.thisOne'));
  await selectList(page, 'want');
  await doubleTapElement(getCards(page).nth(1));

  await pickDay(page, translate('editor:date'), 1);
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(getSheet(page), 'repeat-move-refused');

  await tapButton(page, translate('common:cancel'));
  await pickDay(page, translate('editor:date'), 11);
  await fillField(page, translate('editor:notes'), 'Hall B');
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(getSheet(page), 'repeat-move');

  await tapButton(page, translate('common:cancel'));
  await tapRow(page, translate('recurrence:title'));
  await tapButton(page, translate('recurrence:remove'));
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(getButton(page, translate('recurrence:save.confirm')), 'repeat-stop');

  await tapButton(page, translate('common:cancel'));
  await tapButton(page, translate('editor:deletion.action'));
  await captureWhenVisible(getSheet(page), 'repeat-delete');
});

test('all dates, opened from a later event', async ({ page }) => {
  await saveToHome(page);
  // Home would scroll back to the saved event, because Playwright scrolls without a drag.
  await restartApp(page);
  await tapElement(getCards(page).nth(4));
  await tapButton(page, translate('detail:occurrences.showAll', { total: 53 }));
  await captureScreen(page, 'repeat-all-dates');
});

test('a launch with the clock in 2099', async ({ page }) => {
  await saveToHome(page);
  await setCurrentTime(page, '2099-01-09T09:00');
  await restartApp(page);
  await captureWhenVisible(getSheet(page), 'repeat-catch-up');
});
