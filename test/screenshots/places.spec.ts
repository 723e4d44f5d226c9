import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureWhenVisible,
  executeSql,
  getButton,
  getRow,
  injectFault,
  openApp,
  openDetail,
  openInsights,
  scrollToSection,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';

const DESTINATIONS_BY_CASE = {
  inland: [['Prado Museum', 40.4138, -3.6921]],
  antimeridian: [
    ['Suva Market', -18.14, 178.42],
    ['Apia Harbour', -13.83, -171.76],
    ['Eden Park', -36.87, 174.74],
  ],
  'no-coordinates': [['Corner café', null, null]],
};

function getMarkers(page: Page) {
  return page.getByLabel(/visits? to |に[\d,]+回$/).filter({ visible: true });
}

async function openPlaces(page: Page): Promise<void> {
  await openInsights(page);
  await tapButton(page, translate('places:title'));
  await page.getByRole('heading', { name: new RegExp(`^${translate('places:title')}`) }).waitFor();
}

async function selectPeriod(page: Page, period: string): Promise<void> {
  await page
    .getByRole('button', { name: translate('insights:periodButton', { period: '' }) })
    .tap();
  await page.getByRole('radio', { name: period }).tap();
  await page
    .getByRole('button', { name: translate('insights:periodButton', { period }) })
    .waitFor();
}

test('Places with the sample data', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openPlaces(page);
  await selectPeriod(page, translate('insights:allTime'));
  await captureWhenVisible(getMarkers(page), 'places');

  await getMarkers(page).first().tap();
  await captureWhenVisible(getButton(page, translate('places:showAll')), 'places-marker');

  await getMarkers(page).first().tap();
  await captureScreen(page, 'places-city');

  await tapRow(page, 'Yoyogi Park');
  await captureWhenVisible(getRow(page, 'Green Field Festival'), 'places-visits');
});

test('the map card in Insights', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openInsights(page);
  await getButton(page, translate('places:title')).evaluate(card => card.scrollIntoView());
  await captureWhenVisible(getMarkers(page), 'places-card');
});

test('the counts in Detail', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await captureScreen(page, 'places-tag-counts');

  await scrollToSection(page, translate('destinations:title'));
  await captureScreen(page, 'places-visit-counts');
});

for (const [caseName, destinations] of Object.entries(DESTINATIONS_BY_CASE)) {
  test(`Places, ${caseName}`, async ({ page }) => {
    await openApp(page, { data: 'sample' });
    await executeSql(page, 'DELETE FROM destination');
    for (const [index, [name, lat, lng]] of destinations.entries()) {
      await executeSql(
        page,
        `INSERT INTO destination (eventId, "order", id, name, searchText, query, lat, lng)
         SELECT id, 0, id, '${name}', lower('${name}'), '', ${lat}, ${lng} FROM event
         WHERE list = 'went' ORDER BY date DESC LIMIT 1 OFFSET ${index}`,
      );
    }
    await openPlaces(page);
    await captureWhenVisible(getRow(page, destinations[0][0]), `places-${caseName}`);
  });
}

test('Places without visits', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openPlaces(page);
  await executeSql(page, 'DELETE FROM destination');
  await selectPeriod(page, '2025');
  await captureScreen(page, 'places-empty');
});

test('Places while loading', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openInsights(page);
  await getButton(page, translate('places:title')).waitFor();
  await injectFault(page, 'sqlDriver', 'stall');
  await tapButton(page, translate('places:title'));
  await captureWhenVisible(
    page.getByRole('progressbar', { name: translate('common:loading') }),
    'places-loading',
  );
});

test('Places after a load error', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openInsights(page);
  await getButton(page, translate('places:title')).waitFor();
  await injectFault(page, 'sqlDriver', 'fail');
  await tapButton(page, translate('places:title'));
  await captureWhenVisible(getButton(page, translate('common:tryAgain')), 'places-load-error');
});

test('Places with 10,000 events', async ({ page }) => {
  await openApp(page, { data: 'large' });
  await openPlaces(page);
  await selectPeriod(page, translate('insights:allTime'));
  await captureWhenVisible(getMarkers(page), 'places-large');
});
