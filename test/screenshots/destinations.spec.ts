import type { Page } from '@playwright/test';

import { getAd } from '../e2e/pages/destinationPage';
import { fillField } from '../e2e/pages/editorPage';
import { NO_MATCH_QUERY } from '../fakes/FakeAddressSearch';
import {
  captureScreen,
  captureWhenVisible,
  expect,
  getButton,
  injectFault,
  openApp,
  openDetail,
  openNewEvent,
  selectTab,
  tapButton,
  tapRow,
  test,
  translate,
  waitForSnackbarTimeout,
} from './support';
import { SCREENSHOT_DIRECTORY } from './support/settings';

const NAME_LABEL = translate('destinations:editor.name');
const QUERY_LABEL = translate('destinations:editor.query');

async function openDestinationEditor(page: Page) {
  await openNewEvent(page);
  await tapButton(page, translate('destinations:add'));
}

async function completeSearch(page: Page, query: string) {
  const searchButton = getButton(page, translate('destinations:search.action'));
  await fillField(page, QUERY_LABEL, query);
  await searchButton.tap();
  await page.getByRole('radio').or(page.getByRole('alert')).first().waitFor();
}

async function openRouteMap(page: Page) {
  await tapButton(page, translate('route:show'));
  await page.getByRole('tab', { name: translate('route:mode.walking') }).waitFor();
}

test('Destination Editor', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openDestinationEditor(page);
  await captureScreen(page, 'destination-empty');

  await completeSearch(page, 'Y');
  await captureScreen(page, 'destination-invalid-query');

  await fillField(page, NAME_LABEL, 'Picnic spot');
  await fillField(page, QUERY_LABEL, 'park');
  await captureWhenVisible(
    page.getByRole('heading', { name: translate('destinations:editor.suggestions') }),
    'destination-suggestions',
  );

  await completeSearch(page, NO_MATCH_QUERY);
  await captureScreen(page, 'destination-no-match');

  await completeSearch(page, 'Yoyogi Park');
  await captureScreen(page, 'destination-candidates');

  await page.getByRole('radio').first().tap();
  await captureScreen(page, 'destination-chosen');

  await fillField(page, QUERY_LABEL, 'Tokyo Station');
  await captureScreen(page, 'destination-outdated-address');
});

test('Destination Editor offline, and an ad during a search', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await openDestinationEditor(page);
  await completeSearch(page, 'Yoyogi Park');
  await captureScreen(page, 'destination-offline');

  // A paused clock keeps the ad open. It also stops the frames for which the helpers wait.
  await page.clock.pauseAt('2027-01-09T10:00+09:00');
  await getButton(page, translate('destinations:search.action')).tap();
  await expect(getAd(page)).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.clock.runFor(500);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/destination-ad.${colorScheme}.png` });
  }
});

test('a single match and a typed address', async ({ page }) => {
  await openApp(page);
  await openDestinationEditor(page);
  await completeSearch(page, 'Ueno');
  await captureScreen(page, 'destination-single-match');

  await tapButton(page, translate('destinations:editor.save'));
  await tapButton(page, translate('destinations:add'));
  await fillField(page, NAME_LABEL, 'Hotel');
  await fillField(page, QUERY_LABEL, '2-1-1 Asakusa, Taito');
  await tapButton(page, translate('destinations:editor.save'));
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'destination-typed-address');
});

test('Route Map', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await openRouteMap(page);
  await captureScreen(page, 'route-driving');

  await selectTab(page, translate('route:mode.walking'));
  await captureScreen(page, 'route-walking');
});

test('Route Map offline', async ({ page }) => {
  await openApp(page, { data: 'sample', network: 'offline' });
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await openRouteMap(page);
  await captureScreen(page, 'route-unavailable');
});

test('Route Map without a road', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await page.evaluate(() => {
    window.previewDependencies.createRoutePlanner().hasRoads = false;
  });
  await openDetail(page, 'Five days in Lisbon');
  await openRouteMap(page);
  await captureWhenVisible(page.getByText(translate('route:failure.noRoute')), 'route-no-road');
});

test('busy servers', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await page.evaluate(() => {
    window.previewDependencies.createAddressSearch().isBusy = true;
    window.previewDependencies.createRoutePlanner().isBusy = true;
  });
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await openRouteMap(page);
  await captureWhenVisible(page.getByText(translate('route:failure.busy')), 'route-busy');

  await tapButton(page, translate('common:back'));
  await tapButton(page, translate('common:edit'));
  await tapButton(page, translate('destinations:add'));
  await completeSearch(page, 'Ueno');
  await captureWhenVisible(page.getByRole('alert'), 'destination-busy');
});

test('Route Map while planning', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await injectFault(page, 'routePlanner', 'stall');
  await openDetail(page, 'Aurora Lane: Winter Tour');
  await openRouteMap(page);
  await captureWhenVisible(page.getByText(translate('route:planning')), 'route-loading');
});

test('a round trip with overlapping stops and a skipped destination', async ({ page }) => {
  const mapSwitch = page.getByRole('switch', { name: translate('destinations:mapDisplay') });
  await openApp(page);
  await openNewEvent(page);
  await fillField(page, translate('editor:title'), 'Tokyo in a day');
  for (const query of [
    'Tokyo Station',
    null,
    'Skytree',
    'Meiji Jingu',
    'Yoyogi Park',
    'Tokyo Station',
  ]) {
    await tapButton(page, translate('destinations:add'));
    if (query) {
      await completeSearch(page, query);
      await page.getByRole('radio').first().tap();
    } else {
      await fillField(page, NAME_LABEL, 'The little standing soba bar under the railway arches');
    }
    await tapButton(page, translate('destinations:editor.save'));
  }
  await mapSwitch.scrollIntoViewIfNeeded();
  await captureScreen(page, 'destinations-section');

  await tapRow(page, 'Meiji Jingu');
  await captureScreen(page, 'destination-saved');
  await tapButton(page, translate('common:back'));

  await tapButton(page, translate('common:save'));
  await openDetail(page, 'Tokyo in a day');
  await page.getByText(translate('route:blocker.mapDisplayOff')).scrollIntoViewIfNeeded();
  await waitForSnackbarTimeout(page);
  await captureScreen(page, 'destinations-card-disabled');

  await tapButton(page, translate('common:edit'));
  await mapSwitch.tap();
  await tapButton(page, translate('common:save'));
  await openRouteMap(page);
  await waitForSnackbarTimeout(page);
  await captureScreen(page, 'route-overlapping-stops');
});
