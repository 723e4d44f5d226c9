import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  getCenter,
  longPress,
  openApp,
  startLongPress,
  test,
  translate,
} from './support';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function openSampleList(page: Page) {
  await openApp(page, { data: 'sample' });
  await getButton(page, translate('home:onThisDay.dismiss')).tap();
  await expect(page.getByText(translate('home:onThisDay.title'))).toBeHidden();
  await getButton(page, translate('close')).tap();
  await expect(page.getByText(translate('home:gestureHint'))).toBeHidden();
}

test('empty lists', async ({ page }) => {
  await openApp(page);
  await page.getByText(translate('home:empty.message.went')).waitFor();
  await captureScreen(page, 'home-empty');
});

test('On this day and the gesture hint', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await getButton(page, translate('home:onThisDay.dismiss')).waitFor();
  await captureScreen(page, 'home-on-this-day');
});

test('Went and Want', async ({ page }) => {
  await openSampleList(page);
  await captureScreen(page, 'home-went');

  await page.getByRole('tab', { name: translate('list.want') }).tap();
  await page.getByText(translate('home:past.message')).waitFor();
  await captureScreen(page, 'home-want');

  await page.getByText(translate('home:past.move'), { exact: true }).tap();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'home-moved-to-went');
});

test('search', async ({ page }) => {
  await openSampleList(page);
  await page.getByRole('searchbox').fill('zebra');
  await page.getByText(translate('home:noMatch.title')).waitFor();
  await captureScreen(page, 'home-no-match');

  await getButton(page, translate('home:noMatch.searchAllLists')).tap();
  await page.getByRole('searchbox').fill('li');
  await longPress(page.getByTestId('event-card').first());
  await captureScreen(page, 'home-search-all');
});

test('tag filter', async ({ page }) => {
  await openSampleList(page);
  await getButton(page, translate('home:tags.chip')).tap();
  await page.getByRole('checkbox', { name: /^#live/ }).tap();
  await captureScreen(page, 'home-tag-sheet');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: translate('close') })
    .tap();
  await expect(page.getByRole('dialog')).toBeHidden();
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
  await getButton(page, translate('home:sort.chipLabel', { mode })).tap();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'home-sort-sheet');
});
