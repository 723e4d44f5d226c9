import { createEvent, fillField, saveEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import {
  doubleTapElement,
  expect,
  getButton,
  openApp,
  restartApp,
  selectTab,
  tapButton,
  test,
} from './support';

test('acceptance 2: a new Want event appears under Want and not under Went', async ({ page }) => {
  await openApp(page);

  await createEvent(page, { title: 'Summer Fest', list: 'Want', date: '2026-08-10' });

  await expect(page.getByRole('tab', { name: 'Want', selected: true })).toBeVisible();
  await expect(getCard(page, 'Summer Fest')).toContainText('10 Aug');
  await selectTab(page, 'Went');
  await expect(page.getByText('No events yet — tap + to add one')).toBeVisible();
  await expect(getCard(page, 'Summer Fest')).toHaveCount(0);
});

test('acceptance 3: a double tap opens the Editor, and the new title is shown', async ({
  page,
}) => {
  await openApp(page);
  await createEvent(page, { title: 'Summer Fest' });

  await doubleTapElement(getCard(page, 'Summer Fest'));
  await fillField(page, 'Title', 'Winter Fest');
  await saveEvent(page);

  await expect(getCard(page, 'Winter Fest')).toBeVisible();
  await expect(getCard(page, 'Summer Fest')).toHaveCount(0);
});

test('acceptance 9: a monthly event on day 31 falls on the last day of shorter months', async ({
  page,
}) => {
  await openApp(page, { currentTime: '2026-01-10T09:00' });

  await createEvent(page, {
    title: 'Book club',
    list: 'Want',
    date: '2026-01-31',
    repeat: { frequency: 'Monthly', until: '2026-04-30' },
  });

  await expect(getCard(page, 'Book club')).toHaveText([/31 Jan/, /28 Feb/, /31 Mar/, /30 Apr/]);
});

test('an entered event keeps its fields after a restart', async ({ page }) => {
  await openApp(page);
  await createEvent(page, {
    title: 'Lisbon',
    startTime: '18:30',
    endDate: '2027-01-12',
    tags: ['trip'],
    notes: 'Window seat',
    budgetItems: [{ category: 'Food', budget: '45', actual: '19,99', currency: 'EUR' }],
  });

  await restartApp(page);
  await doubleTapElement(getCard(page, 'Lisbon'));

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Window seat');
  for (const name of [
    'Start time, 18:30',
    'End date, Tue 12 Jan 2027',
    'Remove tag trip',
    'Food, budget €45.00, actual €19.99',
  ]) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('Save scrolls the missing title into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await tapButton(page, 'Add event');
  // The height that an open keyboard leaves.
  await page.setViewportSize({ width: 390, height: 500 });
  await getButton(page, 'Library').scrollIntoViewIfNeeded();
  await expect(page.getByRole('textbox', { name: 'Title' })).not.toBeInViewport();

  await tapButton(page, 'Save');

  await expect(page.getByText('Enter a title.')).toBeInViewport();
});

test('Save shows the message of notes over the limit', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await tapButton(page, 'Add event');
  await fillField(page, 'Notes', 'word '.repeat(1001));
  await fillField(page, 'Title', 'Summer Fest');

  await tapButton(page, 'Save');

  await expect(page.getByText(/5,000 characters/)).toBeInViewport({ ratio: 1 });
});

test('a tag that an IME converts is committed once, in its converted form', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add event');
  await page.getByRole('textbox', { name: 'Tags' }).tap();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.imeSetComposition', {
    text: 'はなび、',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await session.send('Input.insertText', { text: '花火、' });
  await page.keyboard.press('Enter');

  await expect(getButton(page, /^Remove tag /)).toHaveText([/^#花火/]);
});

test('an empty Editor ends above the home indicator of a 390 × 844 screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, { data: 'sample' });

  await tapButton(page, 'Add event');
  await getButton(page, 'Add tag live').waitFor();
  await getButton(page, 'Part of, None').waitFor();

  const lastControlBox = await getButton(page, 'Library').boundingBox();
  expect(lastControlBox.y + lastControlBox.height).toBeLessThanOrEqual(844 - 34);
});
