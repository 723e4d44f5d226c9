import type { Page } from '@playwright/test';

import { getBuiltInGenreId } from '../builders/events';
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
import { capturePdf } from './support/capturePdf';

const TRIP_TITLE = 'Spring in Seoul';

async function tapMenuAction(page: Page, label: string) {
  await tapButton(page, translate('detail:moreActions'));
  await tapButton(page, label);
}

/** Fails each later statement that has `text` in its SQL or its parameters. */
function failStatementsWith(page: Page, text: string) {
  return page.evaluate(failingText => {
    const { sqlDriver } = window.previewDependencies;
    const execute = sqlDriver.execute.bind(sqlDriver);
    sqlDriver.execute = (...statement) =>
      statement.join().includes(failingText)
        ? Promise.reject(new Error(`injected failure of a statement with ${failingText}`))
        : execute(...statement);
  }, text);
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

test('a trip whose activities fail to load', async ({ page }) => {
  await failStatementsWith(page, 'select "id" from "event" where "tripId" in');
  await openDetail(page, TRIP_TITLE);
  await captureWhenVisible(page.getByText(translate('trips:loadFailed')), 'trip-load-error');
});

test('an activity whose trip fails to load', async ({ page }) => {
  await failStatementsWith(page, getBuiltInGenreId('Trip'));
  await openDetail(page, 'Tower at sunset');
  await captureWhenVisible(page.getByText(translate('trips:field.loadFailed')), 'trip-link-error');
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
  capturePdf(pdf.content, 'trip');
});
