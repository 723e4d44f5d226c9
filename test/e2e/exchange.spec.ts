import { readFileSync } from 'node:fs';

import { chooseCalendarFile, downloadExport } from './pages/exchangePage';
import { getCard } from './pages/homePage';
import { expect, getButton, getHeading, openApp, tapButton, test } from './support';

/** A string that only the source of each library contains. */
const LIBRARY_MARKERS = {
  papaparse: 'BAD_DELIMITERS',
  'ical.js': 'RecurIterator',
  'html-to-text': 'BlockTextBuilder',
  '@exodus/bytes': 'jis0208',
};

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

test('loads each file library only when an export or an import needs it', async ({ page }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.text());
    }
  });
  async function getLoadedLibraries() {
    const source = (await Promise.all(scripts)).join('');
    return Object.keys(LIBRARY_MARKERS).filter(name => source.includes(LIBRARY_MARKERS[name]));
  }

  await openApp(page, { data: 'sample' });
  await tapButton(page, 'Settings');
  expect(await getLoadedLibraries()).toEqual([]);

  expect(await downloadExport(page, 'Export costs')).toMatch(/^\uFEFFdate,title,/);
  expect(await getLoadedLibraries()).toEqual(['papaparse']);

  const calendarText = await downloadExport(page, 'Export calendar');
  expect(await getLoadedLibraries()).toEqual(['papaparse', 'ical.js']);

  await chooseCalendarFile(getButton(page, /^Import calendar/), calendarText);
  await expect(getHeading(page, 'Nothing new to add')).toBeVisible();
  expect(await getLoadedLibraries()).toEqual(Object.keys(LIBRARY_MARKERS));
});
