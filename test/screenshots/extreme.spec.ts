import {
  EXTREME_SOMEDAY_TITLE,
  EXTREME_TITLE,
  EXTREME_TRIP_TITLE,
} from '../../dev/sampleData/extremeEvents';
import { getDayEvents } from '../e2e/pages/schedulePage';
import {
  captureAllPages,
  captureWhenVisible,
  getHeading,
  getRow,
  getSheet,
  openApp,
  openDetail,
  openEditor,
  openInsights,
  openSchedule,
  selectList,
  tapButton,
  test,
  translate,
} from './support';

// This date has the longest weekday and month names.
test.beforeEach(({ page }) => openApp(page, { data: 'extreme', currentTime: '2027-09-29T09:00' }));

test('Home with extreme content', async ({ page }) => {
  await captureWhenVisible(getRow(page, EXTREME_TITLE), 'extreme-home-went');

  await selectList(page, 'want');
  await page.getByTestId('up-next').waitFor();
  await getRow(page, EXTREME_SOMEDAY_TITLE).waitFor();
  await captureAllPages(page, 'extreme-home-want');
});

test('a trip with extreme content', async ({ page }) => {
  await selectList(page, 'want');
  await openDetail(page, EXTREME_TRIP_TITLE);
  await captureAllPages(page, 'extreme-trip');
});

test('Detail and Route Map with extreme content', async ({ page }) => {
  await openDetail(page, EXTREME_TITLE);
  await captureAllPages(page, 'extreme-detail');

  await tapButton(page, translate('route:show'));
  await captureWhenVisible(
    page.getByText(translate('route:stopCount', { count: 10 })),
    'extreme-route',
  );
});

test('Editor with extreme content', async ({ page }) => {
  await openEditor(page, EXTREME_TITLE);
  await captureAllPages(page, 'extreme-editor');

  await tapButton(page, translate('editor:deletion.action'));
  await captureWhenVisible(getSheet(page), 'extreme-delete');
});

test('Day Schedule and Copy Schedule with extreme content', async ({ page }) => {
  await openSchedule(page);
  await getDayEvents(page).first().waitFor();
  await captureAllPages(page, 'extreme-schedule');

  await tapButton(page, translate('schedule:copyDay'));
  await captureWhenVisible(page.getByRole('checkbox'), 'extreme-copy');
});

test('Insights with extreme content', async ({ page }) => {
  await openInsights(page);
  await getHeading(page, translate('insights:byCategory')).waitFor();
  await captureAllPages(page, 'extreme-insights');
});
