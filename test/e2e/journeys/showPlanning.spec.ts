import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { downloadBackup, restoreBackup } from '../pages/backupPage';
import { addChecklistItem, getChecklistItem } from '../pages/checklistPage';
import { createEvent } from '../pages/editorPage';
import { getCard } from '../pages/homePage';
import { getNotification } from '../pages/schedulePage';
import {
  chooseFiles,
  expect,
  getButton,
  openApp,
  restartApp,
  selectTab,
  setCurrentTime,
  tapButton,
  tapElement,
  test,
} from '../support';

const TITLE = 'Dome Final';
const PAYMENT_TEXT = 'Pay for the ticket';
const ARRIVAL_TIME = '2027-01-30T17:15';
const TICKET_FILE = {
  name: 'Arena B7.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('dev/sampleData/photos/concert.jpg'),
};

/** Expects the viewer to show all of an image that has the bytes of `TICKET_FILE`. */
async function expectTicketImage(page: Page): Promise<void> {
  const image = page.getByAltText('Arena B7');
  await expect(image).toBeInViewport({ ratio: 1 });
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const response = await fetch(src);
    return new Uint8Array(await response.arrayBuffer());
  });
  expect(TICKET_FILE.buffer.equals(bytes)).toBe(true);
}

test('a fan pays for a show in time and shows its ticket', async ({ browser, page }) => {
  test.slow(true, 'The journey launches the app three times');
  await openApp(page, { currentTime: '2027-01-09T09:00' });

  await test.step('plans the show with a payment deadline and a ticket', async () => {
    await createEvent(page, { title: TITLE, list: 'Want', date: '2027-01-30', startTime: '18:00' });
    await tapElement(getCard(page, TITLE));
    await addChecklistItem(page, PAYMENT_TEXT, { dueDate: '2027-01-10', dueTime: '23:00' });
    await tapButton(page, 'Add ticket');
    await chooseFiles(getButton(page, /^Choose a file/), TICKET_FILE);
    await expect(getButton(page, 'Arena B7, Image')).toBeVisible();
    await tapButton(page, 'Back');

    await expect(getCard(page, TITLE)).toContainText(PAYMENT_TEXT);
  });

  await test.step('gets a notification that names the payment and the show', async () => {
    await page.clock.fastForward('37:00:00');

    await expect(getNotification(page)).toContainText(
      /Pay for the ticket.*Dome Final · due at 23:00/,
    );
  });

  await test.step('opens the show from the notification and ticks off the payment', async () => {
    await getNotification(page).tap();
    await tapElement(getChecklistItem(page, PAYMENT_TEXT));
    await expect(getChecklistItem(page, PAYMENT_TEXT)).toBeChecked();
    await tapButton(page, 'Back');

    await expect(getCard(page, TITLE)).not.toContainText(PAYMENT_TEXT);
  });

  await test.step('shows the ticket on the day, in one tap from Want', async () => {
    await setCurrentTime(page, ARRIVAL_TIME);
    await restartApp(page);

    await tapButton(page, 'Ticket');

    await expectTicketImage(page);
  });

  await test.step('has the ticket and the ticked payment after a restore', async () => {
    await tapButton(page, 'Close');
    const backup = await downloadBackup(page);
    const newInstall = await browser.newPage();
    await openApp(newInstall, { currentTime: ARRIVAL_TIME });

    await restoreBackup(newInstall, backup.content);

    await selectTab(newInstall, 'Want');
    await tapButton(newInstall, 'Ticket');
    await expectTicketImage(newInstall);
    await tapButton(newInstall, 'Close');
    await tapElement(getCard(newInstall, TITLE));
    await expect(getChecklistItem(newInstall, PAYMENT_TEXT)).toBeChecked();
    await expect(newInstall.getByText('10 Jan')).toBeVisible();
    await newInstall.close();
  });
});
