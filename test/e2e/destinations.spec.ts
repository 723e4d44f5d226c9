import type { Page } from '@playwright/test';

import { addDestination, getAd, getCandidates, searchAddress } from './pages/destinationPage';
import { fillEvent, saveEvent } from './pages/editorPage';
import { expect, openApp, test } from './support';

/** Returns a function that reads how many ads have appeared. Polling could miss a short ad. */
async function startAdCounter(page: Page): Promise<() => Promise<number>> {
  const seenAds = await page.evaluateHandle(() => {
    const ads = new Set<Element>();
    new MutationObserver(() =>
      document.querySelectorAll('[aria-label="Advertisement"]').forEach(ad => ads.add(ad)),
    ).observe(document.body, { childList: true, subtree: true });
    return ads;
  });
  return () => seenAds.evaluate(ads => ads.size);
}

test('acceptance 7: only the second address search shows an ad, and each lists at most 5 candidates', async ({
  page,
}) => {
  await openApp(page);
  const getAdCount = await startAdCounter(page);
  await page.getByRole('button', { name: 'Add event' }).tap();
  await page.getByRole('button', { name: 'Add destination' }).tap();

  await searchAddress(page, 'Yoyogi Park');
  await expect(getCandidates(page)).toHaveCount(3);
  expect(await getAdCount()).toBe(0);

  await searchAddress(page, 'Tokyo');
  await expect(getCandidates(page)).toHaveCount(5);
  expect(await getAdCount()).toBe(1);
  await expect(getAd(page)).toBeHidden();
});

test('acceptance 8: a second address enables the route map, where walking changes the duration', async ({
  page,
}) => {
  const routeButton = page.getByRole('button', { name: 'Show Route Map' });
  await openApp(page);
  await page.getByRole('button', { name: 'Add event' }).tap();
  await fillEvent(page, { title: 'Tokyo walk' });
  await addDestination(page, 'Yoyogi Park');
  await page.getByRole('switch', { name: 'Map display' }).tap();
  await saveEvent(page);

  await page.getByRole('button', { name: /^Tokyo walk, / }).tap();
  await expect(routeButton).toBeDisabled();

  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await addDestination(page, 'Tokyo Station');
  await saveEvent(page);
  await expect(routeButton).toBeEnabled();

  const getAdCount = await startAdCounter(page);
  await routeButton.tap();
  await expect(page.getByRole('heading', { name: '14 min' })).toBeVisible();
  await page.getByRole('tab', { name: 'Walking' }).tap();
  await expect(page.getByRole('heading', { name: '1 h 28 min' })).toBeVisible();
  expect(await getAdCount()).toBe(1);
});
