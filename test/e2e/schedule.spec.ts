import { execFileSync } from 'node:child_process';

import { createEvent, pickDate } from './pages/editorPage';
import { expectCardTitles } from './pages/homePage';
import { expect, openApp, restartApp, test } from './support';

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { currentTime: '2027-01-09T09:00' });
  await createEvent(page, { title: '上海音乐节', notes: 'A → B <VIP> & more' });
  await createEvent(page, { title: 'Blue Hour Trio', startTime: '19:30' });
});

test('acceptance 10: the reminder reports the two events of today', async ({ page }) => {
  await tapButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await tapButton(page, 'Time, 08:00');
  await page.getByTestId('time-picker').fill('10:01');
  await page.clock.setSystemTime(new Date('2027-01-09T10:00+09:00'));
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Time, 10:01' })).toBeVisible();
  await expect(page.getByTestId('notification')).toBeHidden();

  await page.clock.fastForward('01:00');

  await page.getByText('You have 2 event(s) today').tap();
  await expect(page.getByTestId('day-event')).toHaveText([/上海音乐节/, /Blue Hour Trio/]);
});

test('acceptance 11: after the ad, a PDF named by date lists both events', async ({ page }) => {
  await tapButton(page, 'Calendar');
  const downloadPromise = page.waitForEvent('download');

  await Promise.all([
    expect(page.getByRole('dialog', { name: 'Advertisement' })).toBeVisible(),
    tapButton(page, 'PDF'),
  ]);

  const download = await downloadPromise;
  const text = execFileSync('pdftotext', ['-layout', await download.path(), '-']).toString();
  expect(download.suggestedFilename()).toBe('schedule-2027-01-09.pdf');
  expect(text).toMatch(/上海音乐节\s+A → B <VIP> & more\s+19:30\s+Blue Hour Trio/);
});

test('copies a day to another date and list', async ({ page }) => {
  await tapButton(page, 'Calendar');
  await tapButton(page, 'Copy this day');
  await pickDate(page, 'Date', '2027-03-13');

  await tapButton(page, 'Copy 2 events');

  await expect(page.getByRole('heading', { name: 'Sat 13 Mar' })).toBeVisible();
  await expect(page.getByTestId('day-event')).toHaveText([/上海音乐节/, /19:30.*Blue Hour Trio/]);
  await restartApp(page);
  await page.getByRole('tab', { name: 'Want' }).tap();
  await expectCardTitles(page, ['上海音乐节', 'Blue Hour Trio']);
});
