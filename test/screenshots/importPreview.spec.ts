import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildCalendarText, buildEventText } from '../builders/calendars';
import {
  captureScreen,
  captureWhenVisible,
  chooseFiles,
  closeSheet,
  getButton,
  getHeading,
  getRow,
  openApp,
  openSettings,
  tapButton,
  tapRow,
  test,
  translate,
  waitForSnackbarTimeout,
} from './support';
import { exceedBackupLimit } from './support/backupSize';

const personalText = readFileSync('test/fixtures/calendars/personal.ics', 'utf8');

async function openImport(page: Page, content: string | Buffer) {
  await openSettings(page);
  const file = { name: 'personal.ics', mimeType: 'text/calendar', buffer: Buffer.from(content) };
  await chooseFiles(getRow(page, translate('exchange:import.action')), file);
}

test('import preview: changes, repeats, search, genre and Undo', async ({ page }) => {
  const trioLines = ['UID:trio@example.com', 'SUMMARY:Blue Hour Trio', 'DTSTART:20270123T190000'];
  await openApp(page);
  await openImport(page, buildCalendarText(buildEventText(...trioLines)));
  await tapButton(page, translate('exchange:import.submit.add', { count: 1, formattedCount: 1 }));
  await getButton(page, translate('common:undo')).waitFor();
  await waitForSnackbarTimeout(page);

  await openImport(page, personalText);
  await captureWhenVisible(page.getByText('Stand-up'), 'import-preview');

  await tapRow(page, 'Choir');
  await page
    .getByRole('checkbox', { name: /19:00.*20:30/ })
    .nth(1)
    .tap();
  await captureScreen(page, 'import-dates');
  await closeSheet(page);

  await tapRow(page, translate('exchange:import.genre'));
  await captureWhenVisible(page.getByText(translate('genres:noGenre')), 'import-genre');
  await closeSheet(page);

  const searchField = page.getByLabel(translate('exchange:import.search'));
  await searchField.fill('opera');
  await captureWhenVisible(
    getHeading(page, translate('exchange:import.noMatch.title')),
    'import-no-match',
  );
  await searchField.fill('ho');
  await captureWhenVisible(getRow(page, 'Choir'), 'import-search');

  const counts = { addCount: 13, updateCount: 1 };
  await tapButton(page, translate('exchange:import.submit.addAndUpdate', counts));
  await captureWhenVisible(getButton(page, translate('common:undo')), 'import-undo');
});

test('import preview: encoding, truncation and the zone for UTC times', async ({ page }) => {
  const text = buildCalendarText(
    buildEventText('SUMMARY:Café concert', 'DTSTART:20270501T190000Z'),
    buildEventText('SUMMARY:Flight home', 'DTSTART:20270508T150000Z'),
  );
  await openApp(page);
  await openImport(page, Buffer.from(text.slice(0, -30), 'latin1'));
  await captureWhenVisible(getRow(page, 'Shift_JIS'), 'import-not-utf8');

  await tapRow(page, 'Windows-1252');
  await captureWhenVisible(page.getByText('Café concert'), 'import-file-options');

  await tapRow(page, translate('exchange:zone.title'));
  await captureWhenVisible(page.getByText('Asia/Seoul'), 'import-zone');
});

test('import preview: a long section, and too many events selected', async ({ page }) => {
  const entries = Array.from({ length: 12 }, (_, index) =>
    buildEventText(`SUMMARY:Shift ${index + 1}`, 'DTSTART:20200101', 'RRULE:FREQ=DAILY;COUNT=1700'),
  );
  await openApp(page);
  await openImport(page, buildCalendarText(...entries));
  await captureWhenVisible(getRow(page, translate('exchange:import.genre')), 'import-too-many');
});

test('import preview: a selection that is too large to back up', async ({ page }) => {
  await openApp(page);
  await openImport(
    page,
    buildCalendarText(buildEventText('SUMMARY:Gig', 'DTSTART:20270501T190000-0500')),
  );
  await exceedBackupLimit(page);
  await tapButton(page, translate('exchange:import.submit.add', { count: 1, formattedCount: 1 }));
  await captureWhenVisible(
    page.getByText(translate('exchange:import.dataTooLarge')),
    'import-data-too-large',
  );
});
