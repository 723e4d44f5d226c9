import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseCalendarFile } from './pages/exchangePage';
import { getCard } from './pages/homePage';
import { expect, openApp, test } from './support';

async function downloadExport(page: Page, rowName: RegExp): Promise<string> {
  await page.getByRole('button', { name: rowName }).tap();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to files' }).tap();
  return readFileSync(await (await download).path(), 'utf8');
}

test('imports a ticket, and finds nothing new in the export of it', async ({ page }) => {
  const settingsButton = page.getByRole('button', { name: 'Settings' });
  const importButton = page.getByRole('button', { name: /^Import calendar/ });
  await openApp(page);
  await settingsButton.tap();
  await chooseCalendarFile(
    importButton,
    readFileSync('test/fixtures/calendars/ticket.ics', 'utf8'),
  );
  await page.getByRole('button', { name: 'Add 1 event' }).tap();
  await expect(getCard(page, '隅田川花火大会 🎆')).toBeVisible();

  await settingsButton.tap();
  await chooseCalendarFile(importButton, await downloadExport(page, /^Export calendar/));

  await expect(page.getByRole('heading', { name: 'Nothing new to add' })).toBeVisible();
});

test('loads papaparse and ical.js only when an export needs them', async ({ page }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.text());
    }
  });
  async function getLoadedLibraries() {
    const source = (await Promise.all(scripts)).join('');
    return { papaparse: source.includes('BAD_DELIMITERS'), ical: source.includes('RecurIterator') };
  }

  await openApp(page, { data: 'sample' });
  await page.getByRole('button', { name: 'Settings' }).tap();
  expect(await getLoadedLibraries()).toEqual({ papaparse: false, ical: false });

  expect(await downloadExport(page, /^Export costs/)).toMatch(/^\uFEFFdate,title,/);
  expect(await getLoadedLibraries()).toEqual({ papaparse: true, ical: false });

  await downloadExport(page, /^Export calendar/);
  expect(await getLoadedLibraries()).toEqual({ papaparse: true, ical: true });
});
