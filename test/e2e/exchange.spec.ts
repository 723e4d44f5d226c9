import { readFileSync } from 'node:fs';

import { chooseCalendarFile, downloadExport } from './pages/exchangePage';
import { getCard } from './pages/homePage';
import { expect, getButton, getHeading, openApp, tapButton, test } from './support';

test('imports a ticket, and finds nothing new in the export of it', async ({ page }) => {
  const settingsButton = getButton(page, 'Settings');
  const importButton = getButton(page, /^Import calendar/);
  await openApp(page);
  await settingsButton.tap();
  await chooseCalendarFile(
    importButton,
    readFileSync('test/fixtures/calendars/ticket.ics', 'utf8'),
  );
  await tapButton(page, 'Add 1 event');
  await expect(page.getByRole('status')).toHaveText('Added “隅田川花火大会 🎆”');
  await expect(getCard(page, '隅田川花火大会 🎆')).toBeVisible();

  await settingsButton.tap();
  await chooseCalendarFile(importButton, await downloadExport(page, 'Export calendar'));

  await expect(getHeading(page, 'Nothing new to add')).toBeVisible();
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
  await tapButton(page, 'Settings');
  expect(await getLoadedLibraries()).toEqual({ papaparse: false, ical: false });

  expect(await downloadExport(page, 'Export costs')).toMatch(/^\uFEFFdate,title,/);
  expect(await getLoadedLibraries()).toEqual({ papaparse: true, ical: false });

  await downloadExport(page, 'Export calendar');
  expect(await getLoadedLibraries()).toEqual({ papaparse: true, ical: true });
});
