import type { Page } from '@playwright/test';

import { getCards } from '../e2e/pages/homePage';
import {
  captureScreen,
  captureWhenVisible,
  getButton,
  getRow,
  getSheet,
  openApp,
  openDetail,
  openEditor,
  selectDay,
  selectList,
  tapButton,
  tapRow,
  test,
  translate,
  waitForSnackbarTimeout,
} from './support';

const SOMEDAY_TITLE = 'See the northern lights';

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await selectList(page, 'want');
});

async function clearDate(page: Page, captureName: string) {
  await tapRow(page, translate('editor:date'));
  await captureWhenVisible(getButton(page, translate('common:noDate')), captureName);
  await tapButton(page, translate('common:noDate'));
  await getSheet(page).waitFor({ state: 'hidden' });
}

test('Next date only and Someday in Want', async ({ page }) => {
  await page.getByRole('checkbox', { name: translate('home:nextDateOnly') }).tap();
  await page.getByText(SOMEDAY_TITLE).waitFor();
  await getRow(page, 'Book club').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-next-date-only');

  await getCards(page).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-someday-section');

  await page.getByTestId('event-list').evaluate(list => list.scrollTo({ top: 0 }));
  await page.getByRole('checkbox', { name: translate('common:someday') }).tap();
  await captureWhenVisible(page.getByTestId('result-summary'), 'home-someday');
});

test('Move all', async ({ page }) => {
  await openEditor(page, 'Glazing class');
  await tapRow(page, translate('editor:date'));
  await tapButton(page, translate('common:calendar.previousMonth'));
  await selectDay(page, 2);
  await tapButton(page, translate('common:save'));
  await tapButton(page, translate('common:back'));
  await tapButton(page, translate('common:clearSearch'));
  await waitForSnackbarTimeout(page);
  await captureWhenVisible(getButton(page, translate('home:past.moveAll')), 'home-move-all');
});

test('Detail of a past event and of a Someday event', async ({ page }) => {
  await openDetail(page, 'Woodblock print show');
  await captureScreen(page, 'detail-past');

  await tapButton(page, translate('common:noDate'));
  await captureWhenVisible(page.getByRole('status'), 'detail-someday');

  await tapButton(page, translate('detail:moreActions'));
  await tapButton(page, translate('detail:moveTo', { list: translate('common:list.went') }));
  await captureWhenVisible(getSheet(page, translate('common:askWentDate')), 'detail-went-date');
});

test('No date yet in the Editor', async ({ page }) => {
  await openEditor(page, 'Glazing class');
  await clearDate(page, 'editor-no-date-picker');
  await captureScreen(page, 'editor-someday');
});

test('a copy to Someday', async ({ page }) => {
  await openDetail(page, SOMEDAY_TITLE);
  await tapButton(page, translate('detail:copy'));
  await clearDate(page, 'copy-no-date-picker');
  await captureScreen(page, 'copy-someday');
});
