import { getDayEvents, getNotification } from '../e2e/pages/schedulePage';
import {
  captureScreen,
  captureWhenVisible,
  expect,
  getButton,
  injectFault,
  openApp,
  openSchedule,
  openSettings,
  selectDay,
  selectTab,
  tapButton,
  tapRow,
  test,
  toggleSwitch,
  translate,
} from './support';

async function openToday(page) {
  await openApp(page, { data: 'sample' });
  await openSchedule(page);
  await expect(getDayEvents(page)).toHaveCount(3);
}

async function turnReminderOn(page) {
  await openSettings(page);
  await toggleSwitch(page, translate('reminder:switch'));
}

test('Day Schedule', async ({ page }) => {
  await openToday(page);
  await captureScreen(page, 'schedule');
  await tapButton(page, new RegExp(translate('schedule:showMonth', { title: '' })));
  await captureScreen(page, 'schedule-month');
  await selectDay(page, 12);
  await tapButton(page, translate('schedule:showWeek'));
  await expect(getDayEvents(page)).toHaveCount(0);
  await captureScreen(page, 'schedule-empty');
});

test('copying a day', async ({ page }) => {
  await openToday(page);
  await tapButton(page, translate('schedule:copyDay'));
  await tapRow(page, translate('copy:targetDate'));
  await captureScreen(page, 'copy-target-date');
  await selectDay(page, 20);
  await captureScreen(page, 'copy-day');
  await tapRow(page, translate('copy:sourceDay'));
  await selectDay(page, 12);
  await captureWhenVisible(getButton(page, translate('copy:submitEmpty')), 'copy-empty-day');
});

test('copying one event', async ({ page }) => {
  await openToday(page);
  await tapButton(page, translate('schedule:copyDay'));
  await selectTab(page, translate('copy:mode.event'));
  await captureScreen(page, 'copy-event');
  await tapRow(page, 'Weekend in Yokohama');
  await page.getByRole('searchbox').fill('zzz');
  await captureWhenVisible(
    page.getByText(translate('copy:picker.noMatch')),
    'copy-picker-no-match',
  );
  await page.getByRole('searchbox').fill('#live');
  await captureWhenVisible(page.getByRole('radio').first(), 'copy-picker');
  await page.getByRole('radio').first().tap();
  await tapButton(page, translate('copy:submit', { count: 1 }));
  await expect(getDayEvents(page)).toHaveCount(4);
  await captureScreen(page, 'copy-done');
});

test('the reminder and its notification', async ({ page }) => {
  await openApp(page, { data: 'sample', currentTime: '2027-01-09T07:00' });
  await turnReminderOn(page);
  await captureScreen(page, 'reminder');
  await page.clock.fastForward('01:00:00');
  await captureWhenVisible(getNotification(page), 'reminder-notification');
});

test('the reminder without permission', async ({ page }) => {
  await openApp(page, { notifications: 'denied' });
  await turnReminderOn(page);
  await captureWhenVisible(
    page.getByText(translate('reminder:openSystemSettings')),
    'reminder-denied',
  );
});

test('the reminder without exact alarms', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.previewDependencies.notifier.permissionStatus.canScheduleExactly = false;
  });
  await turnReminderOn(page);
  await captureWhenVisible(
    page.getByText(translate('reminder:inexactAlarmWarning')),
    'reminder-inexact',
  );
});

test('the reminder that cannot be scheduled', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await injectFault(page, 'notifier', 'fail');
  await turnReminderOn(page);
  await captureWhenVisible(page.getByText(translate('reminder:scheduleFailed')), 'reminder-failed');
});
