import type { Page } from '@playwright/test';

import { scrollList } from '../e2e/pages/homePage';
import { tapControl } from '../e2e/support/gestures';
import {
  captureScreen,
  captureWhenVisible,
  executeSql,
  getButton,
  openApp,
  selectList,
  test,
  translate,
} from './support';

async function showGrid(page: Page) {
  await tapControl(page.getByRole('checkbox', { name: translate('home:photoGrid') }));
  await page.getByTestId('event-card').first().waitFor({ state: 'detached' });
}

async function captureScrolledList(page: Page, distance: number, name: string) {
  await page.clock.runFor(1000);
  await scrollList(page, distance);
  await captureWhenVisible(getButton(page, translate('home:search.open')), name);
}

test('the collapsed header', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await selectList(page, 'want');
  await page.getByText(translate('home:past.message')).waitFor();
  await captureScrolledList(page, 900, 'home-collapsed');
});

test('the sample grid', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await showGrid(page);
  await captureScreen(page, 'grid-top');
  await captureScrolledList(page, 420, 'grid-scrolled');
  await captureScrolledList(page, 800, 'grid-earlier');
});

const DELETIONS = {
  'grid-no-events': 'DELETE FROM event',
  'grid-one-event': "DELETE FROM event WHERE list = 'went' AND date <> '2026-11-28'",
  'grid-three-events': "DELETE FROM event WHERE list = 'went' AND date NOT LIKE '2026-11-%'",
  'grid-no-photos': 'DELETE FROM photo',
};

for (const [name, statement] of Object.entries(DELETIONS)) {
  test(name, async ({ page }) => {
    await openApp(page, { data: 'sample' });
    await executeSql(page, statement);
    await showGrid(page);
    await captureScreen(page, name);
  });
}

test('a grid of 10,000 events', async ({ page }) => {
  test.slow();
  await openApp(page, { data: 'large' });
  await showGrid(page);
  await captureScrolledList(page, 420, 'grid-large');
});
