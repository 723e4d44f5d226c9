import { captureScreen, expect, openApp, test, translate } from './support';

function getButton(page, key) {
  return page.getByRole('button', { name: translate(key), exact: true });
}

function getRow(page, titleKey) {
  return page.getByRole('button', { name: new RegExp(`^${translate(titleKey)}, `) });
}

function selectDay(page, dayNumber) {
  return page
    .getByRole('button')
    .filter({ hasText: new RegExp(`^${dayNumber}$`) })
    .tap();
}

async function openToday(page) {
  await openApp(page, { data: 'sample' });
  await getButton(page, 'home:header.calendar').tap();
  await expect(page.getByTestId('day-event')).toHaveCount(3);
}

async function turnReminderOn(page, options) {
  await openApp(page, options);
  await getButton(page, 'home:header.settings').tap();
  await page.getByRole('switch', { name: translate('reminder:switch') }).tap();
}

test('Day Schedule', async ({ page }) => {
  await openToday(page);
  await captureScreen(page, 'schedule');
  await selectDay(page, 12);
  await expect(page.getByTestId('day-event')).toHaveCount(0);
  await captureScreen(page, 'schedule-empty');
});

test('copying a day', async ({ page }) => {
  await openToday(page);
  await getButton(page, 'schedule:copyDay').tap();
  await page.getByRole('checkbox', { name: /^Weekend in Yokohama/ }).tap();
  await getRow(page, 'copy:targetDate').tap();
  await captureScreen(page, 'copy-target-date');
  await selectDay(page, 20);
  await captureScreen(page, 'copy-day');
  await getRow(page, 'copy:sourceDay').tap();
  await selectDay(page, 12);
  await expect(getButton(page, 'copy:submitEmpty')).toBeVisible();
  await captureScreen(page, 'copy-empty-day');
});

test('copying one event', async ({ page }) => {
  await openToday(page);
  await getButton(page, 'schedule:copyDay').tap();
  await page.getByRole('tab', { name: translate('copy:mode.event') }).tap();
  await captureScreen(page, 'copy-event');
  await page.getByRole('button', { name: /^Weekend in Yokohama/ }).tap();
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(translate('copy:picker.noMatch'))).toBeVisible();
  await captureScreen(page, 'copy-picker-no-match');
  await page.getByRole('searchbox').fill('#live');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'copy-picker');
  await page.getByRole('radio').first().tap();
  await page.getByRole('button', { name: translate('copy:submit', { count: 1 }) }).tap();
  await expect(page.getByTestId('day-event')).toHaveCount(4);
  await captureScreen(page, 'copy-done');
});

test('the reminder and its notification', async ({ page }) => {
  await turnReminderOn(page, { data: 'sample', currentTime: '2027-01-09T07:00' });
  await captureScreen(page, 'reminder');
  await page.clock.fastForward('01:00:00');
  await expect(page.getByTestId('notification')).toBeVisible();
  await captureScreen(page, 'reminder-notification');
});

test('the reminder without permission', async ({ page }) => {
  await turnReminderOn(page, { notifications: 'denied' });
  await expect(page.getByText(translate('reminder:openSystemSettings'))).toBeVisible();
  await captureScreen(page, 'reminder-denied');
});
