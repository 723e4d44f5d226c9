import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { getCard } from '../e2e/pages/homePage';
import {
  captureAllPages,
  captureScreen,
  captureWhenVisible,
  downloadFile,
  getRow,
  openApp,
  openDetail,
  openNewEvent,
  selectList,
  selectOption,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';
import { SCREENSHOT_DIRECTORY } from './support/settings';

const TRIP_TITLE = 'Spring in Seoul';

async function tapMenuAction(page: Page, label: string) {
  await tapButton(page, translate('detail:moreActions'));
  await tapButton(page, label);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await selectList(page, 'want');
});

test('the cards of a trip and an activity', async ({ page }) => {
  await page.getByRole('searchbox').fill('Seoul');
  await captureWhenVisible(getCard(page, 'Tower at sunset'), 'trip-cards');
});

test('a trip, an activity and its Editor', async ({ page }) => {
  await openDetail(page, TRIP_TITLE);
  await captureAllPages(page, 'trip');

  await tapRow(page, 'Tower at sunset');
  await captureScreen(page, 'trip-activity');

  await tapButton(page, translate('common:edit'));
  await captureWhenVisible(getRow(page, translate('trips:field.title')), 'trip-editor');

  await tapRow(page, translate('trips:field.title'));
  await captureScreen(page, 'trip-part-of');
});

test('adding existing events', async ({ page }) => {
  await openDetail(page, 'Weekend in Yokohama');
  await captureScreen(page, 'trip-empty');

  await tapButton(page, translate('trips:existing.title'));
  await tapButton(page, translate('copy:selectAll'));
  await captureScreen(page, 'trip-existing');
});

test('joining a trip of the other list', async ({ page }) => {
  await selectList(page, 'went');
  await openNewEvent(page);
  await tapRow(page, translate('trips:field.title'));
  await selectOption(page, /^Weekend in Yokohama/);
  await captureScreen(page, 'trip-list-change');
});

test('no existing event to add', async ({ page }) => {
  await openDetail(page, 'Glazing class');
  await tapMenuAction(page, translate('trips:existing.title'));
  await captureScreen(page, 'trip-existing-empty');
});

test('deleting and copying a trip', async ({ page }) => {
  await openDetail(page, TRIP_TITLE);
  await tapMenuAction(page, translate('editor:deletion.action'));
  await captureWhenVisible(page.getByRole('switch'), 'trip-delete');

  await tapButton(page, translate('common:cancel'));
  await tapButton(page, translate('detail:copy'));
  await captureScreen(page, 'trip-copy');
});

test('the PDF of a trip', async ({ page }) => {
  await openDetail(page, TRIP_TITLE);
  await tapButton(page, translate('pdf:action'));
  await captureScreen(page, 'trip-pdf');

  const pdf = await downloadFile(getRow(page, translate('trips:pdf.wholeTrip')));
  execFileSync('pdftoppm', ['-png', '-r', '96', '-', `${SCREENSHOT_DIRECTORY}/pdf-trip`], {
    input: pdf.content,
  });
});
