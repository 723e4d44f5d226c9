import { startAdCounter } from './pages/destinationPage';
import { createEvent, pickDate, pickTime } from './pages/editorPage';
import { expectCardTitles } from './pages/homePage';
import { getDayEvents, getNotification } from './pages/schedulePage';
import {
  downloadFile,
  expect,
  extractPdfText,
  getButton,
  getHeading,
  openApp,
  restartApp,
  selectTab,
  setCurrentTime,
  tapButton,
  test,
  toggleSwitch,
} from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page, { currentTime: '2027-01-09T09:00' });
  await createEvent(page, { title: '上海音乐节', notes: 'A → B <VIP> & more' });
  await createEvent(page, { title: 'Blue Hour Trio', startTime: '19:30' });
});

test('acceptance 10: the reminder reports the two events of today', async ({ page }) => {
  await tapButton(page, 'Settings');
  await toggleSwitch(page, 'Daily reminder');
  await setCurrentTime(page, '2027-01-09T10:00');
  await pickTime(page, 'Time', '10:01');
  await expect(getButton(page, 'Time, 10:01')).toBeVisible();
  await expect(getNotification(page)).toBeHidden();

  await page.clock.fastForward('01:00');

  await expect(getNotification(page)).toContainText('You have 2 event(s) today');
});

test('a pressed reminder shows its day above an open sheet, and Back returns to the sheet', async ({
  page,
}) => {
  await tapButton(page, 'Settings');
  await toggleSwitch(page, 'Daily reminder');
  await pickTime(page, 'Time', '10:00');
  await tapButton(page, 'Time, 10:00');
  await page.clock.fastForward('01:00:00');

  await getNotification(page).tap();

  await expect(getDayEvents(page)).toHaveCount(2);
  await tapButton(page, 'Back');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});

test('acceptance 11: after the ad, a PDF named by date lists both events', async ({ page }) => {
  await tapButton(page, 'Calendar');
  const getAdCount = await startAdCounter(page);

  const pdf = await downloadFile(getButton(page, 'PDF'));

  expect(await getAdCount()).toBe(1);
  expect(pdf.name).toBe('schedule-2027-01-09.pdf');
  expect(extractPdfText(pdf.content)).toMatch(
    /上海音乐节\s+A → B <VIP> & more\s+19:30\s+Blue Hour Trio/,
  );
});

test('copies a day to another date and list', async ({ page }) => {
  await tapButton(page, 'Calendar');
  await tapButton(page, 'Copy this day');
  await pickDate(page, 'Date', '2027-03-13');

  await tapButton(page, 'Copy 2 events');

  await expect(getHeading(page, 'Sat 13 Mar')).toBeVisible();
  await expect(getDayEvents(page)).toHaveText([/上海音乐节/, /19:30.*Blue Hour Trio/]);
  await restartApp(page);
  await selectTab(page, 'Want');
  await expectCardTitles(page, ['上海音乐节', 'Blue Hour Trio']);
});
