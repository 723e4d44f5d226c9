import type { Page } from '@playwright/test';

import { getAd } from '../e2e/pages/destinationPage';
import { fillField } from '../e2e/pages/editorPage';
import { NO_MATCH_QUERY } from '../fakes/FakeAddressSearch';
import { captureScreen, expect, openApp, test, translate } from './support';
import { SCREENSHOT_DIRECTORY } from './support/settings';

const NAME_LABEL = translate('destinations:editor.name');
const QUERY_LABEL = translate('destinations:editor.query');

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openDestinationEditor(page: Page) {
  await getButton(page, translate('home:addEvent')).tap();
  await getButton(page, translate('destinations:add')).tap();
}

async function completeSearch(page: Page, query: string) {
  const searchButton = getButton(page, translate('destinations:search.action'));
  await fillField(page, QUERY_LABEL, query);
  await searchButton.tap();
  await page.getByRole('radio').or(page.getByRole('alert')).first().waitFor();
}

async function openRouteMap(page: Page) {
  await getButton(page, translate('route:show')).tap();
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
  await page.getByRole('heading', { name: translate('destinations:editor.suggestions') }).waitFor();
  await captureScreen(page, 'destination-suggestions');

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

  // A paused clock keeps the ad open. It also stops the frames for which `captureScreen` waits.
  await page.clock.pauseAt('2027-01-09T10:00+09:00');
  await getButton(page, translate('destinations:search.action')).tap();
  await expect(getAd(page)).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.clock.runFor(500);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/destination-ad.${colorScheme}.png` });
  }
});

test('Route Map', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await getButton(page, /^Aurora Lane: Winter Tour/).tap();
  await openRouteMap(page);
  await captureScreen(page, 'route-driving');

  await page.getByRole('tab', { name: translate('route:mode.walking') }).tap();
  await captureScreen(page, 'route-walking');
});

test('Route Map offline', async ({ page }) => {
  await openApp(page, { data: 'sample', network: 'offline' });
  await getButton(page, /^Aurora Lane: Winter Tour/).tap();
  await openRouteMap(page);
  await captureScreen(page, 'route-unavailable');
});

test('a round trip with overlapping stops and a skipped destination', async ({ page }) => {
  const mapSwitch = page.getByRole('switch', { name: translate('destinations:mapDisplay') });
  await openApp(page);
  await getButton(page, translate('home:addEvent')).tap();
  await fillField(page, translate('editor:title'), 'Tokyo in a day');
  for (const query of [
    'Tokyo Station',
    null,
    'Skytree',
    'Meiji Jingu',
    'Yoyogi Park',
    'Tokyo Station',
  ]) {
    await getButton(page, translate('destinations:add')).tap();
    if (query) {
      await completeSearch(page, query);
      await page.getByRole('radio').first().tap();
    } else {
      await fillField(page, NAME_LABEL, 'The little standing soba bar under the railway arches');
    }
    await getButton(page, translate('destinations:editor.save')).tap();
  }
  await mapSwitch.scrollIntoViewIfNeeded();
  await captureScreen(page, 'destinations-section');

  await getButton(page, /^Meiji Jingu, /).tap();
  await captureScreen(page, 'destination-saved');
  await getButton(page, translate('back')).tap();

  await getButton(page, translate('save')).tap();
  await getButton(page, /^Tokyo in a day/).tap();
  await page.getByText(translate('route:blocker.mapDisplayOff')).scrollIntoViewIfNeeded();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'destinations-card-disabled');

  await getButton(page, translate('edit')).tap();
  await mapSwitch.tap();
  await getButton(page, translate('save')).tap();
  await openRouteMap(page);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'route-overlapping-stops');
});
