import { buildCalendarText, buildEventText } from '../builders/calendars';
import { createEvent, fillField } from './pages/editorPage';
import { chooseCalendarFile } from './pages/exchangePage';
import { expectCardTitles, getCards } from './pages/homePage';
import {
  doubleTapElement,
  expect,
  getButton,
  getHeading,
  openApp,
  selectOption,
  selectTab,
  tapButton,
  test,
} from './support';

test.describe('a double tap', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('on Move moves one event', async ({ page }) => {
    await createEvent(page, { title: 'Market', list: 'Want', date: '2027-01-04' });
    await createEvent(page, { title: 'Recital', list: 'Want', date: '2027-01-05' });

    await doubleTapElement(getButton(page, /^Move .*Market/));

    await selectTab(page, 'Went');
    await expectCardTitles(page, ['Market']);
  });

  test('on a tag chip removes one tag', async ({ page }) => {
    await tapButton(page, 'Add event');
    await fillField(page, 'Tags', 'live,rock,jazz,');
    const chips = getButton(page, /^Remove /);

    await doubleTapElement(chips.first());

    await expect(chips).toHaveText([/#rock/, /#jazz/]);
  });

  test("on Import's Add opens no event", async ({ page }) => {
    const entries = Array.from({ length: 12 }, (_, index) =>
      buildEventText(`UID:${index}`, 'DTSTART;VALUE=DATE:20270210', `SUMMARY:Match ${index}`),
    );
    await tapButton(page, 'Settings');
    await chooseCalendarFile(getButton(page, /^Import calendar/), buildCalendarText(...entries));

    await doubleTapElement(getButton(page, 'Add 12 events'));

    await expect(getCards(page).first()).toBeVisible();
    // A card opens its event only after the double-tap interval.
    await page.clock.runFor(1000);
    await expect(getHeading(page, 'Wend')).toBeVisible();
  });

  test('on a month arrow moves two months, also past a month of six weeks', async ({ page }) => {
    await tapButton(page, 'Add event');
    await tapButton(page, /^Date, /);
    await tapButton(page, /choose a month$/);
    await tapButton(page, 'April');

    await doubleTapElement(getButton(page, 'Next month'));

    await expect(getButton(page, /^June 2027/)).toBeVisible();
  });

  test('on a stepper counts twice', async ({ page }) => {
    await tapButton(page, 'Add event');
    await tapButton(page, /^Repeat, /);
    await selectOption(page, 'Weekly');

    await doubleTapElement(getButton(page, 'Longer interval'));

    await expect(page.getByText('Every 3 weeks', { exact: true })).toBeVisible();
  });
});
