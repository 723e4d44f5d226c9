import type { Page } from '@playwright/test';

import { fillField } from '../e2e/pages/editorPage';
import {
  captureScreen,
  captureWhenVisible,
  closeSheet,
  expect,
  getButton,
  getCenter,
  getRow,
  longPressElement,
  openApp,
  openNewEvent,
  selectList,
  startLongPress,
  tapButton,
  test,
  translate,
  waitForSnackbarTimeout,
} from './support';

async function openSampleList(page: Page) {
  await openApp(page, { data: 'sample' });
  await tapButton(page, translate('home:onThisDay.dismiss'));
  await expect(page.getByText(translate('home:onThisDay.title'))).toBeHidden();
  await tapButton(page, translate('common:close'));
  await expect(page.getByText(translate('home:gestureHint'))).toBeHidden();
}

test('empty lists', async ({ page }) => {
  await openApp(page);
  await captureWhenVisible(page.getByText(translate('home:empty.message.went')), 'home-empty');
});

test('On this day, and then the gesture hint', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await captureWhenVisible(
    getButton(page, translate('home:onThisDay.dismiss')),
    'home-on-this-day',
  );

  await tapButton(page, translate('home:onThisDay.dismiss'));
  await captureWhenVisible(page.getByText(translate('home:gestureHint')), 'home-gesture-hint');
});

test('Went and Want', async ({ page }) => {
  await openSampleList(page);
  await captureScreen(page, 'home-went');

  await selectList(page, 'want');
  await captureWhenVisible(page.getByText(translate('home:past.message')), 'home-want');

  await page.getByText(translate('home:past.move'), { exact: true }).tap();
  await captureWhenVisible(page.getByRole('status'), 'home-moved-to-went');
});

test('a saved event at the end of the list', async ({ page }) => {
  await openApp(page);
  await selectList(page, 'want');
  for (const title of ['Market', 'Lunch', 'Museum', 'Tea', 'Dinner', 'Concert']) {
    await openNewEvent(page);
    await fillField(page, translate('editor:title'), title);
    await tapButton(page, translate('common:save'));
  }
  await captureWhenVisible(getRow(page, 'Concert'), 'home-saved');
});

test('search', async ({ page }) => {
  await openSampleList(page);
  await page.getByRole('searchbox').fill('zebra');
  await captureWhenVisible(page.getByText(translate('home:noMatch.title')), 'home-no-match');

  await page.getByRole('checkbox', { name: translate('home:search.allLists'), exact: true }).tap();
  await page.getByRole('searchbox').fill('li');
  await longPressElement(page.getByTestId('event-card').first());
  await captureScreen(page, 'home-search-all');
});

test('tag filter', async ({ page }) => {
  await openSampleList(page);
  await tapButton(page, translate('home:tags.chip'));
  await page.getByRole('checkbox', { name: /^#live/ }).tap();
  await captureScreen(page, 'home-tag-sheet');

  await closeSheet(page);
  await captureScreen(page, 'home-tag-filter');
});

test('custom order', async ({ page }) => {
  await openSampleList(page);
  const card = page.getByTestId('event-card').first();
  const { x, y } = await getCenter(card);
  const touch = await startLongPress(card);
  await touch.moveTo({ x, y: y + 95 });
  await captureScreen(page, 'home-dragging');

  await touch.release();
  const mode = translate('home:sort.chip.custom');
  await tapButton(page, translate('home:sort.chipLabel', { mode }));
  await waitForSnackbarTimeout(page);
  await captureScreen(page, 'home-sort-sheet');
});
